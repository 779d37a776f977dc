import {generateParameters} from '../model/generateParameters';
import type {Voice} from '../render/voice';
import {FRAME_RATE_HZ, getCepstrum} from '../signal/speechParameters';
import {renderWaveform} from '../signal/vocoder';
import type {AlignedSegment, SpeakerFrame} from './alignSpeech';
import {measureCepstrum} from './analyzeFrame';

/** The same moment of the same phone, from the speaker and from a synthetic voice. */
export interface FramePair {
  speaker: SpeakerFrame;
  /** The vocoder's input. */
  voiceCepstrum: number[];
  /** The speaker's cepstrum minus that of the vocoder's output. The analysis bias cancels. */
  cepstrumError: number[];
}

/** Has `voice` say `segments` with the speaker's timing, and compares the two frame by frame. */
export function pairFrames(
  voice: Voice,
  segments: AlignedSegment[],
): FramePair[] {
  const speech = generateParameters(voice.model, segments, 1);
  voice.transformParameters(speech);
  const samples = renderWaveform(
    speech,
    voice.model.bandResponses,
    voice.formantRatio,
  );

  return segments.flatMap(({frames}, segmentIndex) =>
    frames.map(speaker => {
      const frame =
        speech.segments[segmentIndex].startFrame +
        Math.round(speaker.offsetSec * FRAME_RATE_HZ);
      const outputCepstrum = measureCepstrum(
        samples,
        frame / FRAME_RATE_HZ,
        speech.f0Hz[frame],
      );
      return {
        speaker,
        voiceCepstrum: Array.from(getCepstrum(speech.cepstra, frame)),
        cepstrumError: speaker.cepstrum.map(
          (value, order) => value - outputCepstrum[order],
        ),
      };
    }),
  );
}
