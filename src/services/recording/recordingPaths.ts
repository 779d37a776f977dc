import {getAccountDirectory} from '../storage/accountPaths';

export function getRecordingDirectory(uid: string): string {
  return `${getAccountDirectory(uid)}/recordings`;
}

/** Every recording starts under this one name, so a crash leaves at most one file behind. */
export function getActiveRecordingPath(uid: string): string {
  return `${getRecordingDirectory(uid)}/active.m4a`;
}
