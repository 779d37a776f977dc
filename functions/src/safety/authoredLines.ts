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
