import type {Transcriber} from '../transcriber';

export function createNativeTranscriber(): Transcriber {
  return {};
}
