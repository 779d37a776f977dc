import {MINUTE_MS} from '@sotto/domain/time';
import {submitVoiceCloneContract} from '@sotto/domain/voiceClone';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {readTakesBase64} from './takeFiles';

/** The request is about 1 MB, which outlasts the usual timeout on a slow uplink. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

export async function uploadTakes(
  scope: AccountScope,
  submissionId: string,
): Promise<void> {
  await callFunction(
    scope,
    submitVoiceCloneContract,
    {submissionId, recordingsBase64: await readTakesBase64(scope)},
    UPLOAD_TIMEOUT_MS,
  );
}
