import {AppError} from '@sotto/domain/errors';

import type {DeviceServices} from '../../device/DeviceServices';

export async function transcribeRecording(
  {files, transcriber}: DeviceServices,
  path: string,
): Promise<string> {
  const uri = await files.getUri(path);
  // iOS reports silence as an error, so the two get the same message.
  const transcript = await transcriber.transcribeFile(uri).catch(() => '');
  if (transcript === null) {
    throw new AppError(
      'transcriber-unavailable',
      'On-device recognition is unavailable',
    );
  }
  if (transcript.trim() === '') {
    throw new AppError('transcription-failed', 'No words were recognized');
  }
  return transcript.trim();
}
