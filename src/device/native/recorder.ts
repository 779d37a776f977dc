import type {Recorder} from '../recorder';

export function createNativeRecorder(): Recorder {
  return {};
}
