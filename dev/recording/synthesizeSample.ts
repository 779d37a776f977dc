import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';

import {RECORDING_FORMAT} from '../../src/device/recorder';
import {createCachedSynthesizer} from '../seed/catalog/createCachedSynthesizer';
import {encodeAsPhoneRecording} from './encodeAsPhoneRecording';
import type {SampleKind} from './sampleKinds';

/** Resampling lowers pitch and formants, which makes a speaker unlike any stock voice. */
const SPEAKER_FILTER = 'asetrate=20000';

const FILTERS: Record<SampleKind, string> = {
  clear: SPEAKER_FILTER,
  silent: 'volume=0',
  // Saturates at 16 bits and at the recording's sample rate, as a phone's input does.
  clipped: `${SPEAKER_FILTER},aresample=${RECORDING_FORMAT.sampleRateHz},volume=24dB,aformat=s16`,
  'wrong-words': SPEAKER_FILTER,
};

const synthesizer = createCachedSynthesizer();

/** A reading of an enrollment prompt, as a phone would record it. `wrong-words` reads the next prompt. */
export async function synthesizeSample(
  promptIndex: number,
  kind: SampleKind = 'clear',
): Promise<Buffer> {
  const spokenIndex = kind === 'wrong-words' ? promptIndex + 1 : promptIndex;
  const {audio} = await synthesizer.speakText(
    ENROLLMENT_PROMPTS[spokenIndex % ENROLLMENT_PROMPTS.length],
    'maren',
  );
  return encodeAsPhoneRecording(audio, FILTERS[kind]);
}
