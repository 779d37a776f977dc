import {hasErrorCode} from '@sotto/domain/errors';
import {
  getConversationPath,
  type MessageKey,
  type speakReplyContract,
} from '@sotto/domain/guide';
import type {CallableResponse} from '@sotto/domain/schemas';
import {DEFAULT_VOICE_ID} from '@sotto/domain/voices';

import type {UserContext} from '../platform/context';
import {getReference, runUserTransaction} from '../platform/documents';
import {getMessagePath, requireGuideMessage} from './guideDocuments';

/** Synthesizes a reply once, and returns the stored file afterwards. */
export async function speakReply(
  {uid, services}: UserContext,
  key: MessageKey,
): Promise<CallableResponse<typeof speakReplyContract>> {
  const message = await requireGuideMessage(uid, key);
  if (message.audioPath !== undefined) {
    return {audioPath: message.audioPath};
  }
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
