import {isSleepFormat} from '../scripts';
import type {Modality, ScriptLine, SessionFormat} from '../scripts';

/** The tempo moves linearly from `start` to `end`, which it reaches at `endProgress` (0 to 1). */
interface TempoCurve {
  start: number;
  end: number;
  endProgress: number;
}

const TEMPO_CURVES: Record<Modality, TempoCurve> = {
  subliminal: {start: 1, end: 1, endProgress: 1},
  meditation: {start: 1, end: 0.96, endProgress: 0.3},
  hypnosis: {start: 1, end: 0.9, endProgress: 0.5},
  eft: {start: 1.02, end: 1.02, endProgress: 1},
};
const SLEEP_TEMPO_CURVE: TempoCurve = {start: 0.97, end: 0.84, endProgress: 1};
const RETURN_TEMPO = 1.05;
const DEFAULT_RETURN_PROGRESS = 0.9;

/** The return to waking is the last stage, or the last tenth of a script without stages. */
function findReturnStartIndex(script: readonly ScriptLine[]): number {
  const stages = script.map(({stage}) => stage);
  const lastStage = stages.filter(stage => stage !== undefined).pop();
  const stageStartIndex = stages.indexOf(lastStage);
  return stageStartIndex > script.length / 2
    ? stageStartIndex
    : Math.ceil(script.length * DEFAULT_RETURN_PROGRESS);
}

/** One speaking-rate multiplier for each line. Tempo 1 is about 150 words a minute. */
export function getLineTempos(
  script: readonly ScriptLine[],
  format: SessionFormat,
): number[] {
  const isSleep = isSleepFormat(format);
  const curve = isSleep ? SLEEP_TEMPO_CURVE : TEMPO_CURVES[format.modality];
  const hasReturn = format.modality === 'hypnosis' && !isSleep;
  const returnStartIndex = hasReturn ? findReturnStartIndex(script) : Infinity;

  return script.map((_, lineIndex) => {
    if (lineIndex >= returnStartIndex) {
      return RETURN_TEMPO;
    }
    const fraction = Math.min(1, lineIndex / script.length / curve.endProgress);
    return curve.start + (curve.end - curve.start) * fraction;
  });
}
