import SpeechTranscriber from '@sotto/speech-transcriber';

import type {Transcriber} from '../transcriber';

export function createNativeTranscriber(): Transcriber {
  return SpeechTranscriber;
}
