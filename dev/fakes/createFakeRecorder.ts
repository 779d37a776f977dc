import type {Recorder} from '../../src/device/recorder';

export function createFakeRecorder(): Recorder {
  return {};
}
