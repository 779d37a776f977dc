import {
  calculateSum,
  estimateLineDurationsSec,
  getPauseRanges,
} from '@sotto/domain/pacing';
import {TAP_POINT_LABELS} from '@sotto/domain/scripts';
import type {ScriptLine, SessionFormat} from '@sotto/domain/scripts';

/** Without the tapping point's name, which would make equal phrases look different. */
function getPhrase({line, tapPoint}: ScriptLine): string {
  return tapPoint === undefined
    ? line
    : line.replace(`${TAP_POINT_LABELS[tapPoint]}. `, '');
}

export function listRepeatedSentences(script: readonly ScriptLine[]): string[] {
  const sentences = script.flatMap(line => getPhrase(line).split(/(?<=[.?]) /));
  return sentences.filter(
    (sentence, index) => sentences.indexOf(sentence) !== index,
  );
}

/** For every pair of scripts, the share of the shorter one's lines that the other also has. */
export function calculateOverlaps(scripts: readonly ScriptLine[][]): number[] {
  const phraseSets = scripts.map(script => new Set(script.map(getPhrase)));
  return phraseSets.flatMap((first, index) =>
    phraseSets
      .slice(index + 1)
      .map(
        second =>
          [...first].filter(phrase => second.has(phrase)).length /
          Math.min(first.size, second.size),
      ),
  );
}

/** How long the script lasts before any pause has to be stretched beyond its normal range. */
export function estimateMaximumDurationSec(
  script: readonly ScriptLine[],
  format: SessionFormat,
): number {
  const lineDurationsSec = estimateLineDurationsSec(script, format);
  const pausesSec = getPauseRanges(script, lineDurationsSec).map(
    ({maxSec}) => maxSec,
  );
  return calculateSum(lineDurationsSec) + calculateSum(pausesSec);
}
