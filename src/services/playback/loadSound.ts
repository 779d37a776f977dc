import {AppError} from '@sotto/domain/errors';

import type {Sound, SoundPlayer} from '../../device/soundPlayer';
import type {DownloadManager} from '../downloads/DownloadManager';

/** A file on the server, or a local recording. */
export type SoundSource = {audioPath: string} | {uri: string};

export async function loadSound(
  soundPlayer: SoundPlayer,
  downloads: DownloadManager,
  source: SoundSource,
): Promise<Sound> {
  const uri =
    'uri' in source
      ? source.uri
      : await downloads.downloadAudio(source.audioPath);
  try {
    return await soundPlayer.loadSound(uri);
  } catch {
    throw new AppError('playback-failed', `Cannot open uri=${uri}`);
  }
}
