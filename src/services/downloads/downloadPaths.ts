import {getFileHash} from '@sotto/domain/paths';

import {getAccountDirectory} from '../storage/accountPaths';

export const PARTIAL_FILE_SUFFIX = '.partial';

export function getDownloadDirectory(uid: string): string {
  return `${getAccountDirectory(uid)}/downloads`;
}

export function getAudioFileName(audioPath: string): string {
  return `${getFileHash(audioPath)}.m4a`;
}

export function getAudioFilePath(uid: string, audioPath: string): string {
  return `${getDownloadDirectory(uid)}/${getAudioFileName(audioPath)}`;
}

/** Named after the audio, so a cached timing always matches the file that plays. */
export function getScriptFilePath(uid: string, audioPath: string): string {
  return `${getDownloadDirectory(uid)}/${getFileHash(audioPath)}.json`;
}
