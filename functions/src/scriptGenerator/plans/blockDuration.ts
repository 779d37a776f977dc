import {
  calculateSum,
  estimateLineDurationsSec,
  getPauseRanges,
} from '@sotto/domain/pacing';
import {isSleepFormat} from '@sotto/domain/scripts';
import type {ScriptLine, SessionFormat} from '@sotto/domain/scripts';

import type {Block} from './plan';

/** Where a planned pause lies between the renderer's shortest (0) and longest (1). */
const PAUSE_FRACTION = {waking: 0.65, sleep: 0.8};

function estimateDurationSec(
  lines: ScriptLine[],
  format: SessionFormat,
): number {
  const fraction = PAUSE_FRACTION[isSleepFormat(format) ? 'sleep' : 'waking'];
  const lineDurationsSec = estimateLineDurationsSec(lines, format);
  const pausesSec = getPauseRanges(lines, lineDurationsSec).map(
    ({minSec, maxSec}) => minSec + (maxSec - minSec) * fraction,
  );
  return calculateSum(lineDurationsSec) + calculateSum(pausesSec);
}

/** Holds authored passages only, so the content bounds its size. */
const passageDurationsSec = new Map<string, number>();

export function getDurationSec(
  {lines, passageId}: Block,
  format: SessionFormat,
): number {
  if (passageId === undefined || lines.some(({userPhrases}) => userPhrases)) {
    return estimateDurationSec(lines, format);
  }
  // The rounds of a tapping sequence share one passageId.
  const key = [
    passageId,
    lines[0].line,
    lines.at(-1)?.line,
    format.modality,
    isSleepFormat(format),
  ].join();
  const durationSec =
    passageDurationsSec.get(key) ?? estimateDurationSec(lines, format);
  passageDurationsSec.set(key, durationSec);
  return durationSec;
}
