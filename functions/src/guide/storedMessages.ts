import {AppError} from '@sotto/domain/errors';
import {
  getConversationDeletionPath,
  getMessagesPath,
  type Message,
  type MessageKey,
  messageSchema,
} from '@sotto/domain/guide';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {readDocument} from '../platform/documents';
import {assertConversationNotDeleted} from './assertConversationNotDeleted';

export function getMessagePath(
  uid: string,
  {conversationId, messageId}: MessageKey,
): string {
  return `${getMessagesPath(uid, conversationId)}/${messageId}`;
}

/** The documents that decide whether a message can be read. */
export function listMessagePaths(uid: string, key: MessageKey): string[] {
  return [
    getMessagePath(uid, key),
    getConversationDeletionPath(uid, key.conversationId),
  ];
}

/** A missing message gives null. A deleted conversation is refused, whether or not it is erased yet. */
export async function readMessage<Schema extends z.ZodType>(
  uid: string,
  key: MessageKey,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const [message] = await Promise.all([
    readDocument(getMessagePath(uid, key), schema, transaction),
    assertConversationNotDeleted(uid, key.conversationId, transaction),
  ]);
  return message;
}

export async function requireGuideMessage(
  uid: string,
  key: MessageKey,
  transaction?: Transaction,
): Promise<Message> {
  const message = await readMessage(uid, key, messageSchema, transaction);
  if (message?.role !== 'guide') {
    throw new AppError(
      'not-found',
      `messageId=${key.messageId} is not a guide message`,
    );
  }
  return message;
}
