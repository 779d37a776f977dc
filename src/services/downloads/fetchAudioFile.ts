import {AppError, type ErrorCode} from '@sotto/domain/errors';
import {getFileHash} from '@sotto/domain/paths';

import type {Files} from '../../device/files';
import type {AccountScope} from '../AccountScope';
import {createId} from '../createId';
import {REQUEST_TIMEOUT_MS, sendRequest} from '../server/sendRequest';
import {getAudioFilePath, PARTIAL_FILE_SUFFIX} from './downloadPaths';

const MAX_FILE_BYTES = 32 * 1024 * 1024;

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'permission-denied',
  404: 'not-found',
};

interface FetchOptions {
  signal: AbortSignal;
  onProgress(progress: number): void;
}

function getIdToken(scope: AccountScope): Promise<string | undefined> {
  const {auth} = scope.firebase;
  return sendRequest(scope, async () => {
    await auth.authStateReady();
    return auth.currentUser?.getIdToken();
  });
}

// The platforms share no error code for a full disk, so the free space decides.
async function convertFileError(
  files: Files,
  error: unknown,
): Promise<AppError> {
  const isDiskFull = (await files.getFreeBytes()) < MAX_FILE_BYTES;
  return new AppError(
    isDiskFull ? 'disk-full' : 'download-interrupted',
    String(error),
  );
}

/** The file gets its final name only when it is complete and its hash matches. */
export async function fetchAudioFile(
  scope: AccountScope,
  audioPath: string,
  {signal, onProgress}: FetchOptions,
): Promise<void> {
  const {files, firebase, uid} = scope;
  const filePath = getAudioFilePath(uid, audioPath);
  const partialPath = `${filePath}.${createId()}${PARTIAL_FILE_SUFFIX}`;
  try {
    const {statusCode} = await files.downloadFile({
      url: `${firebase.functionsUrl}/downloadAudio?path=${encodeURIComponent(audioPath)}`,
      headers: {Authorization: `Bearer ${await getIdToken(scope)}`},
      path: partialPath,
      timeoutMs: REQUEST_TIMEOUT_MS,
      onProgress,
    });
    if (statusCode !== 200) {
      throw new AppError(
        STATUS_ERROR_CODES[statusCode] ?? 'internal',
        `downloadAudio returned statusCode=${statusCode}`,
      );
    }
    if ((await files.hashFile(partialPath)) !== getFileHash(audioPath)) {
      throw new AppError(
        'download-corrupt',
        `The hash does not match audioPath=${audioPath}`,
      );
    }
    if (signal.aborted) {
      throw new AppError('download-interrupted', 'The download was cancelled');
    }
    // On iOS, a move fails when its target exists.
    await files.removePath(filePath);
    await files.moveFile(partialPath, filePath);
  } catch (error) {
    throw error instanceof AppError
      ? error
      : await convertFileError(files, error);
  } finally {
    await files.removePath(partialPath);
  }
}
