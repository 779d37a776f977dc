import type {ScriptLine} from '../scripts';

export interface PauseRange {
  minSec: number;
  /** Exceeded only when every pause is at its maximum and the session is still not full. */
  maxSec: number;
  /** This pause's share of that remaining time. */
  surplusWeight: number;
}

const OPENING_PAUSE: PauseRange = {minSec: 0.5, maxSec: 2, surplusWeight: 0};
const LINE_PAUSE: PauseRange = {minSec: 1, maxSec: 5, surplusWeight: 1};
const STAGE_PAUSE: PauseRange = {minSec: 3, maxSec: 10, surplusWeight: 3};
const CLOSING_PAUSE: PauseRange = {minSec: 1, maxSec: 5, surplusWeight: 0.1};
const TAP_INTERVAL_SEC = {min: 5, max: 7};
const MAX_REPETITION_PAUSE_SEC = 4;

/** Fills the tapping interval. A line that outlasts it gets time to be repeated instead. */
function getTappingPause(speechDurationSec: number): PauseRange {
  const remainingSec = TAP_INTERVAL_SEC.max - speechDurationSec;
  const fitsInterval = remainingSec >= LINE_PAUSE.minSec;
  return {
    minSec: Math.max(
      LINE_PAUSE.minSec,
      TAP_INTERVAL_SEC.min - speechDurationSec,
    ),
    maxSec: fitsInterval ? remainingSec : MAX_REPETITION_PAUSE_SEC,
    surplusWeight: 0,
  };
}

function getStructuralPause(
  line: ScriptLine,
  nextLine: ScriptLine | undefined,
): PauseRange {
  if (nextLine === undefined) {
    return CLOSING_PAUSE;
  }
  const endsStage =
    line.stage && nextLine.stage && line.stage !== nextLine.stage;
  return endsStage ? STAGE_PAUSE : LINE_PAUSE;
}

function getPauseAfterLine(
  line: ScriptLine,
  nextLine: ScriptLine | undefined,
  speechDurationSec: number,
): PauseRange {
  const pause = getStructuralPause(line, nextLine);
  if (line.silenceSec !== undefined) {
    return {
      minSec: Math.max(pause.minSec, line.silenceSec),
      maxSec: Math.max(pause.maxSec, line.silenceSec),
      surplusWeight: pause.surplusWeight,
    };
  }
  if (line.tapPoint !== undefined) {
    const endsRound = line.tapPoint === 'top_of_head' || !nextLine?.tapPoint;
    return {
      ...getTappingPause(speechDurationSec),
      surplusWeight: endsRound ? CLOSING_PAUSE.surplusWeight : 0,
    };
  }
  return pause;
}

/** The pause before the first line, then the pause after each line. */
export function getPauseRanges(
  script: readonly ScriptLine[],
  speechDurationsSec: readonly number[],
): PauseRange[] {
  return [
    OPENING_PAUSE,
    ...script.map((line, index) =>
      getPauseAfterLine(line, script[index + 1], speechDurationsSec[index]),
    ),
  ];
}
