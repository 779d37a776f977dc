import type {Recorder} from '../../../src/device/recorder';

export function createPreviewRecorder(): Recorder {
  return {};
}
