import {logError} from '../../platform/logError';

const MIN_PROGRESS_STEP = 0.05;

interface ProgressWriter {
  reportProgress(progress: number): void;
  waitUntilIdle(): Promise<void>;
}

/** Writes one value at a time, and drops small steps and those that arrive during a write. */
export function createProgressWriter(
  writeProgress: (progress: number) => Promise<void>,
): ProgressWriter {
  let writtenProgress = 0;
  let pendingWrite: Promise<void> | null = null;

  return {
    reportProgress(progress) {
      if (pendingWrite || progress - writtenProgress < MIN_PROGRESS_STEP) {
        return;
      }
      writtenProgress = progress;
      pendingWrite = writeProgress(progress)
        .catch(error => logError(`progress=${progress} was lost`, error))
        .finally(() => {
          pendingWrite = null;
        });
    },
    async waitUntilIdle() {
      await pendingWrite;
    },
  };
}
