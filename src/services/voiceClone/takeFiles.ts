import {PROMPT_COUNT} from '@sotto/domain/voiceClone';

import type {AccountScope} from '../AccountScope';
import {getRecordingDirectory} from '../recording/recordingPaths';

const TAKE_FILE_NAMES = Array.from(
  {length: PROMPT_COUNT},
  (_, promptIndex) => `take-${promptIndex}.m4a`,
);

function getTakePaths(uid: string): string[] {
  return TAKE_FILE_NAMES.map(name => `${getRecordingDirectory(uid)}/${name}`);
}

/** One entry for each prompt, null where it has no take. */
export async function readTakeUris({
  uid,
  files,
}: AccountScope): Promise<(string | null)[]> {
  const entries = await files
    .listFiles(getRecordingDirectory(uid))
    .catch(() => []);
  return Promise.all(
    getTakePaths(uid).map((path, promptIndex) =>
      entries.some(({name}) => name === TAKE_FILE_NAMES[promptIndex])
        ? files.getUri(path)
        : null,
    ),
  );
}

export function readTakesBase64({uid, files}: AccountScope): Promise<string[]> {
  return Promise.all(getTakePaths(uid).map(path => files.readBase64(path)));
}

export async function saveTakeFile(
  {uid, files}: AccountScope,
  promptIndex: number,
  recordingPath: string,
): Promise<void> {
  const takePath = getTakePaths(uid)[promptIndex];
  // On iOS, a move fails when its target exists.
  await files.removePath(takePath);
  await files.moveFile(recordingPath, takePath);
}

export async function removeTakeFiles({
  uid,
  files,
}: AccountScope): Promise<void> {
  await Promise.all(getTakePaths(uid).map(path => files.removePath(path)));
}
