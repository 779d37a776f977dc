import {SECOND_MS} from '@sotto/domain/time';

import {
  type Recorder,
  RECORDING_PROGRESS_INTERVAL_SEC,
} from '../../../src/device/recorder';
import {SAMPLE_KINDS} from '../../recording/sampleKinds';
import {createStoredSetting} from '../createStoredSetting';
import {openMicrophone} from '../recording/openMicrophone';
import {openSample} from '../recording/openSample';
import {writeBlob} from './files';

export const RECORDER_INPUTS = [...SAMPLE_KINDS, 'computer-input'] as const;

export const recorderInputSetting = createStoredSetting<
  (typeof RECORDER_INPUTS)[number]
>('recorderInput', 'clear');

function measurePeakDb(samples: Float32Array): number {
  return 20 * Math.log10(Math.max(0, ...samples.map(Math.abs)));
}

export function createPreviewRecorder(): Recorder {
  let finishRecording: (() => Promise<void>) | undefined;

  return {
    async startRecording(path, onProgress) {
      const inputName = recorderInputSetting.getValue();
      const input = await (inputName === 'computer-input'
        ? openMicrophone()
        : openSample(inputName));
      const startMs = performance.now();
      const getElapsedSec = (): number =>
        (performance.now() - startMs) / SECOND_MS;
      const reportProgress = (elapsedSec: number): void =>
        onProgress({
          elapsedSec,
          levelDb: measurePeakDb(input.readSamples(elapsedSec)),
        });
      const intervalId = setInterval(
        () => reportProgress(getElapsedSec()),
        RECORDING_PROGRESS_INTERVAL_SEC * SECOND_MS,
      );

      finishRecording = async () => {
        clearInterval(intervalId);
        const {audio, durationSec} = await input.closeInput(getElapsedSec());
        reportProgress(durationSec);
        await writeBlob(path, audio);
      };
    },
    stopRecording: async () => finishRecording?.(),
  };
}
