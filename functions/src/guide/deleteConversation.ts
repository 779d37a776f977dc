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
import {splitIntoBatches} from '../speech/splitIntoBatches';
import {forgetConversation, guideMemorySchema} from './engine/state';
import {getDialoguePath, getMemoryPath} from './guideDocuments';

/** A commit is limited to 10 MiB, which counts the deleted documents and their index entries. */
const MAX_BATCH_MESSAGE_COUNT = 500;

/** In batches, because recursiveDelete sends 20 deletes a request and throttles them. */
async function deleteMessages(messagesPath: string): Promise<void> {
  const {docs} = await getFirestore().collection(messagesPath).select().get();
  await Promise.all(
    splitIntoBatches(docs, MAX_BATCH_MESSAGE_COUNT).map(messages => {
      const batch = getFirestore().batch();
      messages.forEach(({ref}) => batch.delete(ref));
      return batch.commit();
    }),
  );
}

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
  await deleteMessages(getMessagesPath(uid, conversationId));
  await getReference(conversationPath).delete();
  return {};
}
