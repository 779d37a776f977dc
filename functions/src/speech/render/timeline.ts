import {
  calculateMinimumDurationSec,
  calculateSum,
  getPauseRanges,
} from '@sotto/domain/pacing';
import type {PauseRange} from '@sotto/domain/pacing';
import type {ScriptLine} from '@sotto/domain/scripts';

const SPEED_UP_STEP = 1.01;
/** Subliminal affirmations follow each other closely: this is added to each shortest pause. */
const SUBLIMINAL_EXTRA_PAUSE_SEC = 1.5;

/**
 * For each line, the smallest factor on its speaking rate at which the script fits `durationSec`.
 * No line is made shorter than its estimate, at which an admitted script is known to fit.
 */
export function findSpeedUps(
  script: ScriptLine[],
  speechDurationsSec: number[],
  estimatedDurationsSec: number[],
  durationSec: number,
): number[] {
  const overruns = speechDurationsSec.map((speechSec, index) =>
    Math.max(1, speechSec / estimatedDurationsSec[index]),
  );
  for (let limit = 1; limit < Math.max(...overruns); limit *= SPEED_UP_STEP) {
    const speedUps = overruns.map(overrun => Math.min(overrun, limit));
    const shortenedDurationsSec = speechDurationsSec.map(
      (speechSec, index) => speechSec / speedUps[index],
    );
    if (
      calculateMinimumDurationSec(script, shortenedDurationsSec) <= durationSec
    ) {
      return speedUps;
    }
  }
  return overruns;
}

/** Moves all pauses together from their minimum to their maximum, then shares the rest by weight. */
function distributeSilence(ranges: PauseRange[], silenceSec: number): number[] {
  const minTotalSec = calculateSum(ranges.map(({minSec}) => minSec));
  const maxTotalSec = calculateSum(ranges.map(({maxSec}) => maxSec));
  const totalWeight = calculateSum(
    ranges.map(({surplusWeight}) => surplusWeight),
  );
  const fraction = Math.min(
    1,
    Math.max(0, silenceSec - minTotalSec) / (maxTotalSec - minTotalSec),
  );
  const surplusSec = Math.max(0, silenceSec - maxTotalSec);
  return ranges.map(
    ({minSec, maxSec, surplusWeight}) =>
      minSec +
      fraction * (maxSec - minSec) +
      (surplusSec * surplusWeight) / totalWeight,
  );
}

/** The start of each line, such that the script and its pauses fill `durationSec`. */
export function planStartTimesSec(
  script: ScriptLine[],
  speechDurationsSec: number[],
  durationSec: number,
): number[] {
  const pausesSec = distributeSilence(
    getPauseRanges(script, speechDurationsSec),
    durationSec - calculateSum(speechDurationsSec),
  );
  let previousEndSec = 0;
  return speechDurationsSec.map((speechSec, lineIndex) => {
    const startSec = previousEndSec + pausesSec[lineIndex];
    previousEndSec = startSec + speechSec;
    return startSec;
  });
}

/** The length of a subliminal's cycle, chosen so that whole cycles fill `durationSec`. */
export function planCycleDurationSec(
  script: ScriptLine[],
  speechDurationsSec: number[],
  durationSec: number,
): number {
  const minimumSec = calculateMinimumDurationSec(script, speechDurationsSec);
  const preferredSec = minimumSec + script.length * SUBLIMINAL_EXTRA_PAUSE_SEC;
  const cycleCount = Math.min(
    Math.round(durationSec / preferredSec),
    Math.floor(durationSec / minimumSec),
  );
  return durationSec / Math.max(1, cycleCount);
}
