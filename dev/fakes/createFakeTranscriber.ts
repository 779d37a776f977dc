import type {Transcriber} from '../../src/device/transcriber';

export function createFakeTranscriber(): Transcriber {
  return {};
}
