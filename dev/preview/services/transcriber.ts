import type {Transcriber} from '../../../src/device/transcriber';

export function createPreviewTranscriber(): Transcriber {
  return {};
}
