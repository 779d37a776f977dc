import {randomUUID} from 'node:crypto';

import {getConversationPath} from '@sotto/domain/guide';
import type {Transaction} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import type {TurnResult} from './engine/takeTurn';
import {findNameableTheme, hasIssue} from './engine/topic';
import {type StoredDialogue, writeDialogue} from './storedDialogue';

const MAX_TITLE_LENGTH = 80;
const NEUTRAL_TITLE = 'Conversation';

type TurnContext = Pick<UserContext, 'uid' | 'nowMs'>;

interface CompletedTurn {
  stored: StoredDialogue;
  result: TurnResult;
  /** Null when the turn follows a tap on Decline. */
  userMessage: {id: string; text: string} | null;
}

/** The title is the first message, until a later one states the issue. */
function getTitleFields({stored, result, userMessage}: CompletedTurn): {
  title?: string;
} {
  if (result.reply.hasCrisisHelp) {
    // The history list is easy for someone else to see.
    return stored.messageCount === 0 ? {title: NEUTRAL_TITLE} : {};
  }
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

function writeConversation(
  transaction: Transaction,
  {uid, nowMs}: TurnContext,
  turn: CompletedTurn,
): void {
  const {conversationId, state} = turn.result.dialogue;
  const updatedAt = new Date(nowMs);
  transaction.set(
    getReference(getConversationPath(uid, conversationId)),
    {
      ...getTitleFields(turn),
      ...(turn.stored.messageCount === 0 && {createdAt: updatedAt}),
      themeId: findNameableTheme(state.topic),
      updatedAt,
    },
    {merge: true},
  );
}

/** Writes the messages, the conversation's row and the dialogue. Returns the id of the reply. */
export function writeTurn(
  transaction: Transaction,
  {uid, nowMs}: TurnContext,
  turn: CompletedTurn,
): string {
  const {stored, userMessage} = turn;
  const {dialogue, reply} = turn.result;
  const {conversationId, state} = dialogue;
  const messages = getReference(
    getConversationPath(uid, conversationId),
  ).collection('messages');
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
      createdAt: new Date(nowMs),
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
  writeConversation(transaction, {uid, nowMs}, turn);
  writeDialogue(transaction, uid, {
    dialogue,
    messageCount: replyIndex + 1,
    openProposalId,
  });
  return replyId;
}
