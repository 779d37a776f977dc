import type {
  Transcriber,
  TranscriberStatus,
} from '../../../src/device/transcriber';
import {
  createFakeTranscriber,
  SAMPLE_TRANSCRIPT,
  type TranscriberSettings,
} from '../../fakes/createFakeTranscriber';
import {createStoredSetting} from '../createStoredSetting';

export const transcriberSettings: TranscriberSettings = {
  status: createStoredSetting<TranscriberStatus>('transcriber', 'available'),
  transcript: createStoredSetting('transcript', SAMPLE_TRANSCRIPT),
};

export function createPreviewTranscriber(): Transcriber {
  return createFakeTranscriber(transcriberSettings);
}
