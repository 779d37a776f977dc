import {hasErrorCode} from '@sotto/domain/errors';
import {
  getConversationPath,
  type MessageKey,
  type speakReplyContract,
} from '@sotto/domain/guide';
import type {CallableResponse} from '@sotto/domain/schemas';
import {DEFAULT_VOICE_ID} from '@sotto/domain/voices';

import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {countUserCall} from '../platform/userRateLimits';
import {getMessagePath, requireGuideMessage} from './storedMessages';

/** Synthesizes a reply once, and returns the stored file afterwards. It needs no membership, because a reply can be crisis help. */
export async function speakReply(
  {uid, nowMs, services}: UserContext,
  key: MessageKey,
): Promise<CallableResponse<typeof speakReplyContract>> {
  const message = await requireGuideMessage(uid, key);
  if (message.audioPath !== undefined) {
    return {audioPath: message.audioPath};
  }
  await countUserCall({uid, nowMs}, 'spokenReply');
  const {audio} = await services.speechSynthesizer.speakText(
    message.text,
    DEFAULT_VOICE_ID,
  );
  const audioPath = await services.fileStore.saveFile(
    getConversationPath(uid, key.conversationId),
    audio,
  );
  try {
    await runUserTransaction(uid, async transaction => {
      await requireGuideMessage(uid, key, transaction);
      transaction.update(getReference(getMessagePath(uid, key)), {audioPath});
    });
  } catch (error) {
    // After any other failure the file stays, because a concurrent call can have stored the same path.
    if (hasErrorCode(error, 'not-found', 'account-deleted')) {
      await services.fileStore.deleteFile(audioPath);
    }
    throw error;
  }
  return {audioPath};
}
