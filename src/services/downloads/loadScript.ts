import {parseSnapshot} from '@sotto/domain/schemas';
import {type SessionScript, sessionScriptSchema} from '@sotto/domain/sessions';
import {doc, getDocFromServer} from 'firebase/firestore';
import {z} from 'zod';

import type {AccountScope} from '../AccountScope';
import {ignoreFailure} from '../errors/ignoreFailure';
import {sendRequest} from '../server/sendRequest';
import {getScriptFilePath} from './downloadPaths';

const FORMAT_VERSION = 1;
const scriptFileSchema = sessionScriptSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
});

/** A missing or damaged file gives null. */
async function readCachedScript(
  {files, uid}: AccountScope,
  audioPath: string,
): Promise<SessionScript | null> {
  try {
    const json = await files.readText(getScriptFilePath(uid, audioPath));
    return json === null ? null : scriptFileSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function cacheScript(
  {files, uid}: AccountScope,
  audioPath: string,
  script: SessionScript,
): Promise<void> {
  return files.writeText(
    getScriptFilePath(uid, audioPath),
    JSON.stringify({formatVersion: FORMAT_VERSION, ...script}),
  );
}

/** Reads a script from disk, or else from the document at `scriptPath`. Only a script with audio is cached. */
export async function loadScript(
  scope: AccountScope,
  audioPath: string | null,
  scriptPath: string,
): Promise<SessionScript | null> {
  const cachedScript = audioPath && (await readCachedScript(scope, audioPath));
  if (cachedScript) {
    return cachedScript;
  }
  const snapshot = await sendRequest(scope, () =>
    getDocFromServer(doc(scope.firebase.firestore, scriptPath)),
  );
  const script = parseSnapshot(snapshot, sessionScriptSchema);
  if (script && audioPath) {
    // A full disk must not hide a script that has arrived.
    await cacheScript(scope, audioPath, script).catch(ignoreFailure);
  }
  return script;
}
