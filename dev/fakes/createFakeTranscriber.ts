import type {
  Transcriber,
  TranscriberStatus,
} from '../../src/device/transcriber';
import {createDevSetting, type DevSetting} from './DevSetting';

export const SAMPLE_TRANSCRIPT = 'I keep going quiet in meetings';

export interface TranscriberSettings {
  status: DevSetting<TranscriberStatus>;
  transcript: DevSetting<string>;
}

/** Ignores the audio, and gives the transcript in `settings`. */
export function createFakeTranscriber(
  settings: TranscriberSettings = {
    status: createDevSetting<TranscriberStatus>('available'),
    transcript: createDevSetting(SAMPLE_TRANSCRIPT),
  },
): Transcriber & TranscriberSettings {
  const {status, transcript} = settings;
  return {
    ...settings,
    getStatus: async () => status.getValue(),
    transcribeFile: async () =>
      status.getValue() === 'available' ? transcript.getValue() : null,
  };
}
