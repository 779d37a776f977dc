import {
  calculateMinimumDurationSec,
  calculateSum,
  getPauseRanges,
} from '@sotto/domain/pacing';
import type {PauseRange} from '@sotto/domain/pacing';
import type {ScriptLine} from '@sotto/domain/scripts';

const SPEED_UP_STEP = 1.01;
const MAX_SPEED_UP = 4;
/** Subliminal affirmations follow each other closely: this is added to each shortest pause. */
const SUBLIMINAL_EXTRA_PAUSE_SEC = 1.5;

/**
 * The smallest factor on the speaking rate at which the script fits `durationSec`. It exceeds 1
 * only when the speech is longer than the estimate from spelling that admitted the script.
 */
export function findSpeedUp(
  script: ScriptLine[],
  speechDurationsSec: number[],
  durationSec: number,
): number {
  let speedUp = 1;
  const getMinimumSec = (): number =>
    calculateMinimumDurationSec(
      script,
      speechDurationsSec.map(speechSec => speechSec / speedUp),
    );
  while (speedUp < MAX_SPEED_UP && getMinimumSec() > durationSec) {
    speedUp *= SPEED_UP_STEP;
  }
  return speedUp;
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
