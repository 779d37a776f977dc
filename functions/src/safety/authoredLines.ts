import {FRAMES, LINKING_FRAMES} from '@sotto/content/frames';
import {
  EFT_ROUNDS,
  EFT_STAGES,
  HYPNOSIS_STAGES,
  MEDITATION_STAGES,
  SUBLIMINAL_STAGES,
} from '@sotto/content/stages';
import {CIRCUMSTANCES, THEMES} from '@sotto/content/themes';

const SENTENCE_WITHOUT_SLOT = /^[^{]+[.?]$/;
const SENTENCE_WITH_SLOT = /^([^{]*)\{slot\}([^{]*[.?])$/;
/** Keeps a frame as short as "This {slot}." from matching a sentence that the user wrote. */
const MIN_FRAME_SHARE = 0.3;

export function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(collectStrings)
    : [];
}

export function listAuthoredLines(): string[] {
  return collectStrings([
    THEMES,
    CIRCUMSTANCES,
    Object.values({...THEMES, ...CIRCUMSTANCES}).map(({mantras}) =>
      mantras.map(mantra => `${mantra}.`),
    ),
    MEDITATION_STAGES,
    HYPNOSIS_STAGES,
    EFT_STAGES,
    EFT_ROUNDS,
    SUBLIMINAL_STAGES,
    FRAMES,
    LINKING_FRAMES,
  ]).filter(text => SENTENCE_WITHOUT_SLOT.test(text));
}

export const AUTHORED_LINES: ReadonlySet<string> = new Set(listAuthoredLines());

/** Longest first, so that a line matches its own frame rather than a shorter one. */
const SLOT_FRAMES = collectStrings([FRAMES, LINKING_FRAMES])
  .sort((first, second) => second.length - first.length)
  .map(text => SENTENCE_WITH_SLOT.exec(text))
  .filter(match => match !== null)
  .map(([, prefix, suffix]) => ({prefix, suffix}));

/** Returns the phrase inside an authored frame, with an infinitive's "to", or else all of `line`. */
export function removeFrame(line: string): string {
  const frame = SLOT_FRAMES.find(
    ({prefix, suffix}) =>
      line.startsWith(prefix) &&
      line.endsWith(suffix) &&
      prefix.length + suffix.length >= line.length * MIN_FRAME_SHARE,
  );
  return frame === undefined
    ? line
    : line.slice(
        frame.prefix.replace(/\bto $/, '').length,
        -frame.suffix.length,
      );
}
