import type {ScriptLine, SessionFormat} from '../scripts';
import {getPauseRanges} from './pauses';
import {foldLatinText} from './speakableText';
import {estimateSyllableCount} from './syllables';
import {getLineTempos} from './tempo';

// A least-squares fit to the stock voices at tempo 1.
const SYLLABLE_DURATION_SEC = 0.245;
const PHRASE_BREAK_DURATION_SEC = 0.75;
const LINE_END_DURATION_SEC = 0.55;
const PHRASE_BREAK = /[,;:.!?]["'”)]*\s+\S|[—–(]/g;

export function estimateLineDurationsSec(
  script: readonly ScriptLine[],
  format: SessionFormat,
): number[] {
  const tempos = getLineTempos(script, format);
  return script.map(({line}, lineIndex) => {
    const text = foldLatinText(line);
    const breakCount = text.match(PHRASE_BREAK)?.length ?? 0;
    const durationSec =
      estimateSyllableCount(text) * SYLLABLE_DURATION_SEC +
      breakCount * PHRASE_BREAK_DURATION_SEC +
      LINE_END_DURATION_SEC;
    return durationSec / tempos[lineIndex];
  });
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The given speech plus the shortest acceptable pauses. */
export function calculateMinimumDurationSec(
  script: readonly ScriptLine[],
  speechDurationsSec: readonly number[],
): number {
  const pauses = getPauseRanges(script, speechDurationsSec);
  return (
    calculateSum(speechDurationsSec) +
    calculateSum(pauses.map(({minSec}) => minSec))
  );
}

/** Speech only, without the pauses between lines. */
export function estimateSpokenDurationSec(
  script: readonly ScriptLine[],
  format: SessionFormat,
): number {
  return calculateSum(estimateLineDurationsSec(script, format));
}

/** Speech plus the shortest acceptable pauses. Announced silences count in full. */
export function estimateMinimumDurationSec(
  script: readonly ScriptLine[],
  format: SessionFormat,
): number {
  return calculateMinimumDurationSec(
    script,
    estimateLineDurationsSec(script, format),
  );
}

export function isScriptTooLong(
  script: readonly ScriptLine[],
  format: SessionFormat,
  lengthMin: number,
): boolean {
  return estimateMinimumDurationSec(script, format) > lengthMin * 60;
}
