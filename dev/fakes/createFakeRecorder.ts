import type {Files} from '../../src/device/files';
import type {Recorder, RecordingProgress} from '../../src/device/recorder';

const SPEECH_LEVEL_DB = -20;

interface FakeRecorder extends Recorder {
  isRecording: boolean;
  outcome: 'success' | 'start-failure' | 'stop-failure';
  /** What the next recording's file contains. */
  content: string;
  emitProgress(elapsedSec: number, levelDb?: number): void;
}

/** Writes each recording to `files`. */
export function createFakeRecorder(files: Files): FakeRecorder {
  let progressListener: ((progress: RecordingProgress) => void) | undefined;

  const recorder: FakeRecorder = {
    isRecording: false,
    outcome: 'success',
    content: 'recorded audio',
    emitProgress: (elapsedSec, levelDb = SPEECH_LEVEL_DB) =>
      progressListener?.({elapsedSec, levelDb}),
    async startRecording(path, onProgress) {
      if (recorder.outcome === 'start-failure') {
        throw new Error(`Recording failed: outcome=${recorder.outcome}`);
      }
      await files.writeText(path, recorder.content);
      progressListener = onProgress;
      recorder.isRecording = true;
    },
    async stopRecording() {
      progressListener = undefined;
      recorder.isRecording = false;
      if (recorder.outcome === 'stop-failure') {
        throw new Error(`Recording failed: outcome=${recorder.outcome}`);
      }
    },
  };
  return recorder;
}
