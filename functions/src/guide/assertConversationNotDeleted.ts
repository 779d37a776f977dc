import {AppError} from '@sotto/domain/errors';
import {getConversationDeletionPath} from '@sotto/domain/guide';
import type {Transaction} from 'firebase-admin/firestore';

import {hasDocument} from '../platform/documents';

export async function assertConversationNotDeleted(
  uid: string,
  conversationId: string,
  transaction?: Transaction,
): Promise<void> {
  const deletionPath = getConversationDeletionPath(uid, conversationId);
  if (await hasDocument(deletionPath, transaction)) {
    throw new AppError(
      'not-found',
      `conversationId=${conversationId} was deleted`,
    );
  }
}
