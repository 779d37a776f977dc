import {
  type deleteConversationContract,
  getConversationPath,
  getMessagesPath,
} from '@sotto/domain/guide';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {getFirestore} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {
  getReference,
  readDocument,
  runUserTransaction,
} from '../platform/documents';
import {forgetConversation, guideMemorySchema} from './engine/state';
import {getDialoguePath, getMemoryPath} from './guideDocuments';

/** The conversation's row goes last, so that an interrupted call can be repeated from the history. */
export async function deleteConversation(
  {uid, services}: UserContext,
  {conversationId}: ParsedRequest<typeof deleteConversationContract>,
): Promise<CallableResponse<typeof deleteConversationContract>> {
  const conversationPath = getConversationPath(uid, conversationId);
  await runUserTransaction(uid, async transaction => {
    const memory = await readDocument(
      getMemoryPath(uid),
      guideMemorySchema,
      transaction,
    );
    if (memory !== null) {
      transaction.set(
        getReference(getMemoryPath(uid)),
        forgetConversation(memory, conversationId),
      );
    }
    transaction.delete(getReference(getDialoguePath(uid, conversationId)));
  });
  await services.fileStore.deleteFiles(conversationPath);
  const messages = await getFirestore()
    .collection(getMessagesPath(uid, conversationId))
    .select()
    .get();
  // One commit, because recursiveDelete sends 20 deletes a request and throttles them.
  const batch = getFirestore().batch();
  messages.forEach(({ref}) => batch.delete(ref));
  await batch.delete(getReference(conversationPath)).commit();
  return {};
}
