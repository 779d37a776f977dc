import {randomUUID} from 'node:crypto';

import {AppError} from '@sotto/domain/errors';
import {
  getConversationPath,
  getMessagesPath,
  type Message,
  type MessageKey,
  messageSchema,
} from '@sotto/domain/guide';
import {getPrivatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {dialogueStateSchema, guideMemorySchema} from './engine/state';
import type {TurnResult} from './engine/takeTurn';
import {findNameableTheme, hasIssue} from './engine/topic';
import type {Dialogue} from './engine/Turn';

const MAX_TITLE_LENGTH = 80;

const dialogueRecordSchema = z.object({
  dialogueState: dialogueStateSchema.prefault({}),
  messageCount: z.number().default(0),
  /** The id of the message whose proposal is open. */
  openProposalId: z.string().nullable().default(null),
});

type StoredDialogue = Omit<
  z.infer<typeof dialogueRecordSchema>,
  'dialogueState'
> & {dialogue: Dialogue};

interface CompletedTurn {
  stored: StoredDialogue;
  result: TurnResult;
  /** Null when the turn follows a tap on Decline. */
  userMessage: {id: string; text: string} | null;
}

export function getMemoryPath(uid: string): string {
  return getPrivatePath(uid, 'guideMemory');
}

export function getDialoguePath(uid: string, conversationId: string): string {
  return getPrivatePath(uid, `guideDialogue_${conversationId}`);
}

export function getMessagePath(
  uid: string,
  {conversationId, messageId}: MessageKey,
): string {
  return `${getMessagesPath(uid, conversationId)}/${messageId}`;
}

export async function requireGuideMessage(
  uid: string,
  key: MessageKey,
  transaction?: Transaction,
): Promise<Message> {
  const message = await readDocument(
    getMessagePath(uid, key),
    messageSchema,
    transaction,
  );
  if (message?.role !== 'guide') {
    throw new AppError(
      'not-found',
      `messageId=${key.messageId} is not a guide message`,
    );
  }
  return message;
}

/** Reads two documents, however long the conversation is. */
export async function readDialogue(
  transaction: Transaction,
  {uid, profile}: Pick<UserContext, 'uid' | 'profile'>,
  conversationId: string,
): Promise<StoredDialogue> {
  const [recordSnapshot, memorySnapshot] = await transaction.getAll(
    getReference(getDialoguePath(uid, conversationId)),
    getReference(getMemoryPath(uid)),
  );
  const {dialogueState: state, ...record} = dialogueRecordSchema.parse(
    recordSnapshot.data() ?? {},
  );
  const memory = guideMemorySchema.parse(memorySnapshot.data() ?? {});
  return {
    ...record,
    dialogue: {conversationId, seed: uid, focus: profile.focus, state, memory},
  };
}

export function writeDialogue(
  transaction: Transaction,
  uid: string,
  {dialogue, ...record}: StoredDialogue,
): void {
  transaction.set(getReference(getDialoguePath(uid, dialogue.conversationId)), {
    ...record,
    dialogueState: dialogue.state,
  });
  transaction.set(getReference(getMemoryPath(uid)), dialogue.memory);
}

/** The title is the first message, until a later one states the issue. */
function getTitleFields({stored, result, userMessage}: CompletedTurn): {
  title?: string;
} {
  const statesIssue =
    !hasIssue(stored.dialogue.state.topic) &&
    hasIssue(result.dialogue.state.topic);
  return userMessage !== null && (stored.messageCount === 0 || statesIssue)
    ? {
        title: Array.from(userMessage.text.replace(/\s+/g, ' '))
          .slice(0, MAX_TITLE_LENGTH)
          .join(''),
      }
    : {};
}

/** Writes the messages, the conversation's row and the dialogue. Returns the id of the reply. */
export function writeTurn(
  transaction: Transaction,
  {uid, nowMs}: Pick<UserContext, 'uid' | 'nowMs'>,
  turn: CompletedTurn,
): string {
  const {stored, userMessage} = turn;
  const {dialogue, reply} = turn.result;
  const {conversationId, state} = dialogue;
  const messages = getReference(
    getConversationPath(uid, conversationId),
  ).collection('messages');
  const createdAt = new Date(nowMs);
  const replyId = randomUUID();
  const replyIndex = stored.messageCount + (userMessage ? 1 : 0);
  const openProposalId = reply.proposal
    ? replyId
    : state.proposal && stored.openProposalId;

  if (userMessage !== null) {
    transaction.create(messages.doc(userMessage.id), {
      index: stored.messageCount,
      role: 'user',
      text: userMessage.text,
      replyId,
      createdAt,
    });
  }
  transaction.create(messages.doc(replyId), {
    ...reply,
    ...(reply.proposal && {proposalStatus: 'open'}),
    index: replyIndex,
    role: 'guide',
    // One millisecond later, so that the data export, which sorts by time, keeps the order.
    createdAt: new Date(nowMs + 1),
  });
  if (
    stored.openProposalId !== null &&
    stored.openProposalId !== openProposalId
  ) {
    transaction.update(messages.doc(stored.openProposalId), {
      proposalStatus: reply.proposal ? 'replaced' : 'declined',
    });
  }
  transaction.set(
    getReference(getConversationPath(uid, conversationId)),
    {
      ...getTitleFields(turn),
      ...(stored.messageCount === 0 && {createdAt}),
      themeId: findNameableTheme(state.topic),
      updatedAt: createdAt,
    },
    {merge: true},
  );
  writeDialogue(transaction, uid, {
    dialogue,
    messageCount: replyIndex + 1,
    openProposalId,
  });
  return replyId;
}
