export const RECORDING_FORMAT = {
  channelCount: 1,
  sampleRateHz: 44_100,
  bitsPerSec: 96_000,
};

export const RECORDING_PROGRESS_INTERVAL_SEC = 0.1;

export interface RecordingProgress {
  elapsedSec: number;
  /** In dBFS, so at most 0. */
  levelDb: number;
}

/** Records AAC in an MP4 container, in RECORDING_FORMAT, one recording at a time. */
export interface Recorder {
  /** `path` is relative to the documents directory, like the paths of `Files`. */
  startRecording(
    path: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves when the file is complete. */
  stopRecording(): Promise<void>;
}
