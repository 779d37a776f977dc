import {calculateSum} from '@sotto/domain/pacing';

import {
  BAND_COUNT,
  CEPSTRUM_LENGTH,
  FRAME_RATE_HZ,
  type SpeechParameters,
} from '../signal/speechParameters';
import {splitLabelFields} from './decisionTrees';
import type {Segment} from './segments';
import {generateTrajectory} from './trajectory';
import {STATE_COUNT, VOICED_WEIGHT_INDEX, type VoiceModel} from './voiceModel';

interface TimedSegment extends Segment {
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

export interface GeneratedSpeech extends SpeechParameters {
  segments: TimedSegment[];
}

/** Fractional frame counts at tempo 1. */
function getStateFrameCounts(
  model: VoiceModel,
  segment: Segment,
  labelFields: string[],
): number[] {
  const [distribution] = model.findDurations(labelFields);
  const means = Array.from(distribution.subarray(0, STATE_COUNT));
  const scale =
    segment.durationSec === undefined
      ? model.durationScale
      : (segment.durationSec * FRAME_RATE_HZ) / calculateSum(means);
  return means.map(mean => mean * scale);
}

/** The duration of `segments` at tempo 1. It is inversely proportional to the tempo. */
export function measureDurationSec(
  model: VoiceModel,
  segments: Segment[],
): number {
  const frameCounts = segments.flatMap(segment =>
    getStateFrameCounts(model, segment, splitLabelFields(segment.label)),
  );
  return calculateSum(frameCounts) / FRAME_RATE_HZ;
}

export function generateParameters(
  model: VoiceModel,
  segments: Segment[],
  tempo: number,
): GeneratedSpeech {
  const cepstrumFrames: Float32Array[] = [];
  const logF0Frames: (Float32Array | null)[] = [];
  const aperiodicityFrames: Float32Array[] = [];
  // Rounding the running total keeps rounding errors from accumulating.
  let exactFrameCount = 0;

  const timedSegments = segments.map(segment => {
    const startFrame = cepstrumFrames.length;
    const labelFields = splitLabelFields(segment.label);
    const cepstra = model.findCepstra(labelFields);
    const logF0 = model.findLogF0(labelFields);
    const aperiodicity = model.findAperiodicity(labelFields);

    getStateFrameCounts(model, segment, labelFields).forEach(
      (frameCount, state) => {
        const isVoiced = logF0[state][VOICED_WEIGHT_INDEX] > 0.5;
        exactFrameCount += frameCount / tempo;
        while (cepstrumFrames.length < Math.round(exactFrameCount)) {
          cepstrumFrames.push(cepstra[state]);
          logF0Frames.push(isVoiced ? logF0[state] : null);
          aperiodicityFrames.push(aperiodicity[state]);
        }
      },
    );
    return {...segment, startFrame, endFrame: cepstrumFrames.length};
  });

  return {
    segments: timedSegments,
    cepstra: generateTrajectory(cepstrumFrames, CEPSTRUM_LENGTH),
    f0Hz: generateTrajectory(logF0Frames, 1).map(logF0 =>
      logF0 === 0 ? 0 : Math.exp(logF0),
    ),
    aperiodicityDb: generateTrajectory(aperiodicityFrames, BAND_COUNT),
  };
}
