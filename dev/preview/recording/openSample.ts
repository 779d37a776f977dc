import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';

import {RECORDING_FORMAT} from '../../../src/device/recorder';
import {callDevAction} from '../../fakes/callDevAction';
import type {SampleKind} from '../../recording/sampleKinds';
import {decodeBase64} from '../base64';
import {LAUNCHER_URL} from '../settings';
import {type AudioInput, METER_SAMPLE_COUNT} from './AudioInput';

/** Gives 0 when the screen shows no prompt. */
function findShownPromptIndex(): number {
  const promptIndex = ENROLLMENT_PROMPTS.findIndex(prompt =>
    document.body.innerText.includes(prompt),
  );
  return Math.max(promptIndex, 0);
}

/** A reading of the prompt on the screen. It is delivered whole, however early it is closed. */
export async function openSample(kind: SampleKind): Promise<AudioInput> {
  const {channelCount, sampleRateHz} = RECORDING_FORMAT;
  const audio = decodeBase64(
    await callDevAction<string>(LAUNCHER_URL, 'createSampleRecording', {
      promptIndex: findShownPromptIndex(),
      kind,
    }),
  );
  const decoder = new OfflineAudioContext(channelCount, 1, sampleRateHz);
  const audioBuffer = await decoder.decodeAudioData(await audio.arrayBuffer());

  return {
    readSamples(elapsedSec) {
      const startIndex = Math.round(elapsedSec * sampleRateHz);
      return audioBuffer
        .getChannelData(0)
        .subarray(startIndex, startIndex + METER_SAMPLE_COUNT);
    },
    closeInput: async () => ({audio, durationSec: audioBuffer.duration}),
  };
}
