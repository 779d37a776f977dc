import {
  type deleteConversationContract,
  getConversationDeletionPath,
  getConversationPath,
} from '@sotto/domain/guide';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';

import type {UserContext} from '../platform/context';
import {getReference, hasDocument} from '../platform/documents';
import {getJobDeadline} from '../platform/jobDeadline';
import {runUserTransaction} from '../platform/transactions';
import {deleteDialogue} from './storedDialogue';

/**
 * Rules and functions withhold the messages once the record exists. Its trigger erases them,
 * because that takes longer the longer the conversation is.
 */
export function deleteConversation(
  {uid, nowMs}: UserContext,
  {conversationId}: ParsedRequest<typeof deleteConversationContract>,
): Promise<CallableResponse<typeof deleteConversationContract>> {
  const conversationPath = getConversationPath(uid, conversationId);
  return runUserTransaction(uid, async transaction => {
    if (await hasDocument(conversationPath, transaction)) {
      await deleteDialogue(transaction, uid, conversationId);
      transaction.delete(getReference(conversationPath));
      transaction.create(
        getReference(getConversationDeletionPath(uid, conversationId)),
        {uid, conversationId, deadline: getJobDeadline(nowMs)},
      );
    }
    return {};
  });
}
