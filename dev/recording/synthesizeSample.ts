import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';

import {createCachedSynthesizer} from '../seed/catalog/createCachedSynthesizer';
import {encodeAsPhoneRecording} from './encodeAsPhoneRecording';
import type {SampleKind} from './sampleKinds';

/** Resampling lowers pitch and formants, which makes a speaker unlike any stock voice. */
const SPEAKER_FILTER = 'asetrate=20000';

const FILTERS: Record<SampleKind, string> = {
  clear: SPEAKER_FILTER,
  silent: 'volume=0',
  // The conversion to 16 bits saturates, as a phone's input does.
  clipped: `${SPEAKER_FILTER},volume=24dB,aformat=s16`,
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
