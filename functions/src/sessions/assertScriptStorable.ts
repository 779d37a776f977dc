import {AppError} from '@sotto/domain/errors';
import type {ScriptLine} from '@sotto/domain/scripts';

/** Holds 600 lines of 400 emoji, and leaves room for the other fields in Firestore's 1 MiB. */
const MAX_SCRIPT_BYTE_COUNT = 970_000;

/** The line limits alone do not bound the document, because a line also carries `stage` and `userPhrases`. */
export function assertScriptStorable(script: ScriptLine[]): void {
  const byteCount = Buffer.byteLength(JSON.stringify(script));
  if (byteCount > MAX_SCRIPT_BYTE_COUNT) {
    throw new AppError(
      'script-too-long',
      `byteCount=${byteCount} exceeds MAX_SCRIPT_BYTE_COUNT=${MAX_SCRIPT_BYTE_COUNT}`,
    );
  }
}
