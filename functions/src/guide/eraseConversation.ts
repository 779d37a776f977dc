import {
  CONVERSATION_DELETION_COLLECTION,
  type ConversationDeletion,
  conversationDeletionSchema,
  getConversationDeletionPath,
  getConversationPath,
} from '@sotto/domain/guide';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {forEachDeadJob} from '../platform/jobDeadline';
import type {ServerServices} from '../platform/ServerServices';

/** Idempotent. Removes the spoken replies and the messages. */
export async function eraseConversation(
  {fileStore}: ServerServices,
  {uid, conversationId}: ConversationDeletion,
): Promise<void> {
  const conversationPath = getConversationPath(uid, conversationId);
  await fileStore.deleteFiles(conversationPath);
  await getFirestore().recursiveDelete(getReference(conversationPath));
}

/** Erases each conversation again at its deadline, which covers an interrupted trigger and a reply that was stored late. */
export function finishConversationDeletions({
  services,
  nowMs,
}: ServerContext): Promise<void> {
  return forEachDeadJob(
    CONVERSATION_DELETION_COLLECTION,
    conversationDeletionSchema,
    nowMs,
    async deletion => {
      await eraseConversation(services, deletion);
      await getReference(
        getConversationDeletionPath(deletion.uid, deletion.conversationId),
      ).update({deadline: FieldValue.delete()});
    },
  );
}
