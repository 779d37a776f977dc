import {AppError} from '@sotto/domain/errors';

import type {Recorder, RecordingProgress} from '../../device/recorder';

/** A shorter recording is an accidental tap. */
const MIN_DURATION_SEC = 0.3;

export type RecordingEnd = 'stop' | 'cancel';

interface CaptureRequest {
  path: string;
  /** Resolves when the recording is to end. */
  endRequest: Promise<RecordingEnd>;
  onStarted(): void;
  onProgress(progress: RecordingProgress): void;
}

/** Records to `path`. Returns the duration in seconds, or null when the audio is to be discarded. */
export async function captureAudio(
  recorder: Recorder,
  {path, endRequest, onStarted, onProgress}: CaptureRequest,
): Promise<number | null> {
  let durationSec = 0;
  try {
    await recorder.startRecording(path, progress => {
      durationSec = progress.elapsedSec;
      onProgress(progress);
    });
  } catch (error) {
    throw new AppError('recording-failed', `startRecording failed: ${error}`);
  }
  onStarted();

  const end = await endRequest;
  const isDiscarded = (): boolean =>
    end === 'cancel' || durationSec < MIN_DURATION_SEC;
  try {
    await recorder.stopRecording();
  } catch (error) {
    // Android's recorder rejects when it is stopped before any audio has arrived.
    if (!isDiscarded()) {
      throw new AppError('recording-failed', `stopRecording failed: ${error}`);
    }
  }
  return isDiscarded() ? null : durationSec;
}
