import {createSegments, PAUSE_PHONE, type Segment} from '../model/segments';
import type {
  RecognizedPhone,
  RecognizedWord,
} from '../recognition/recognizeWords';
import {listWords, type Sentence} from '../text/sentence';
import {measureCepstrum, measurePitchHz} from './analyzeFrame';

export interface SpeakerFrame {
  /** From the start of the frame's phone. */
  offsetSec: number;
  /** 0 when unvoiced. */
  pitchHz: number;
  cepstrum: number[];
}

/** A segment of a prompt, with the duration and the sound that the speaker gave it. */
export interface AlignedSegment extends Segment {
  /** Empty for pauses and for words that were not heard. */
  frames: SpeakerFrame[];
}

const FRAME_INTERVAL_SEC = 0.01;
/** The recognizer reports where a 25 ms analysis window starts, not its center. */
const RECOGNIZER_DELAY_SEC = 0.008;

function measureFrames(
  samples: Float32Array,
  {startSec, durationSec}: RecognizedPhone,
): SpeakerFrame[] {
  return Array.from(
    {length: Math.round(durationSec / FRAME_INTERVAL_SEC)},
    (_, index) => {
      const offsetSec = (index + 0.5) * FRAME_INTERVAL_SEC;
      const timeSec = startSec + RECOGNIZER_DELAY_SEC + offsetSec;
      const pitchHz = measurePitchHz(samples, timeSec);
      return {
        offsetSec,
        pitchHz,
        cepstrum: measureCepstrum(samples, timeSec, pitchHz),
      };
    },
  );
}

/** `recognizedWords` has one item for each word of `sentences`. */
export function alignSpeech(
  samples: Float32Array,
  sentences: Sentence[],
  recognizedWords: (RecognizedWord | null)[],
): AlignedSegment[] {
  const recordedPhones = listWords(sentences).flatMap(({phones}, wordIndex) => {
    const heardPhones = recognizedWords[wordIndex]?.phones;
    // An alternative pronunciation of another length cannot be paired phone by phone.
    return heardPhones?.length === phones.length
      ? heardPhones
      : phones.map(() => null);
  });

  return createSegments(sentences).map(segment => {
    const phone = segment.phone === PAUSE_PHONE ? null : recordedPhones.shift();
    return phone
      ? {
          ...segment,
          durationSec: phone.durationSec,
          frames: measureFrames(samples, phone),
        }
      : {...segment, frames: []};
  });
}
