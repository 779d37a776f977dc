import {MESSAGES_PER_CREDIT} from '@sotto/domain/credits';
import {type guideTurnContract, guideUsageSchema} from '@sotto/domain/guide';
import {getStatePath} from '@sotto/domain/paths';
import {
  type CallableResponse,
  type ParsedRequest,
  parseSnapshot,
} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {requireMembership} from '../billing/requireMembership';
import {readBalance, writeLedgerEntry} from '../credits/ledger';
import type {UserContext} from '../platform/context';
import {getReference, runUserTransaction} from '../platform/documents';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {getMessagePath, readDialogue, writeTurn} from './guideDocuments';

const answeredMessageSchema = z.object({replyId: z.string()});

async function chargeMessage(
  transaction: Transaction,
  {uid, nowMs}: UserContext,
  conversationId: string,
  messageNumber: number,
): Promise<void> {
  const [balance] = await Promise.all([
    messageNumber % MESSAGES_PER_CREDIT === 0
      ? readBalance(uid, transaction)
      : null,
    requireMembership(uid, transaction),
    consumeUserRateLimit(transaction, {uid, nowMs}, 'guide'),
  ]);
  if (balance !== null) {
    writeLedgerEntry(transaction, uid, balance, {
      id: `chat_${messageNumber}`,
      delta: -1,
      reason: 'chat',
      refId: conversationId,
      createdAt: nowMs,
    });
  }
  transaction.set(getReference(getStatePath(uid, 'guide')), {
    countedMessageCount: messageNumber,
  });
}

/** The messages, the counter and the debit commit together, so a failed turn leaves nothing behind. */
export async function guideTurn(
  context: UserContext,
  request: ParsedRequest<typeof guideTurnContract>,
): Promise<CallableResponse<typeof guideTurnContract>> {
  const {uid} = context;
  const {conversationId, messageId, text} = request;
  const {takeTurn} = await import('./engine/takeTurn');
  return runUserTransaction(uid, async transaction => {
    const [stored, [messageSnapshot, usageSnapshot]] = await Promise.all([
      readDialogue(transaction, context, conversationId),
      transaction.getAll(
        getReference(getMessagePath(uid, request)),
        getReference(getStatePath(uid, 'guide')),
      ),
    ]);
    const answeredMessage = parseSnapshot(
      messageSnapshot,
      answeredMessageSchema,
    );
    if (answeredMessage !== null) {
      return answeredMessage;
    }
    const result = await takeTurn(stored.dialogue, text);
    if (
      result.dialogue.state.safetyStatus === 'clear' &&
      result.safety.safetyCategory !== 'self_harm'
    ) {
      const countedMessageCount =
        parseSnapshot(usageSnapshot, guideUsageSchema)?.countedMessageCount ??
        0;
      await chargeMessage(
        transaction,
        context,
        conversationId,
        countedMessageCount + 1,
      );
    } else {
      // Crisis help needs no membership or credit.
      await consumeUserRateLimit(transaction, context, 'guideCrisis');
    }
    return {
      replyId: writeTurn(transaction, context, {
        stored,
        result,
        userMessage: {id: messageId, text},
      }),
    };
  });
}
