import {MESSAGES_PER_CREDIT} from '@sotto/domain/credits';
import {guideUsageSchema} from '@sotto/domain/guide';
import {getStatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';

import {authorizeMemberCall} from '../billing/authorizeMemberCall';
import {readBalance, writeLedgerEntry} from '../credits/ledger';
import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {
  consumeUserRateLimit,
  getRateLimitPath,
} from '../platform/userRateLimits';
import type {TurnResult} from './engine/takeTurn';

/** The documents that `chargeMessage` can read. */
export function listChargePaths(uid: string): string[] {
  return [
    getStatePath(uid, 'entitlement'),
    getStatePath(uid, 'balance'),
    getStatePath(uid, 'guide'),
    getRateLimitPath(uid, 'guide'),
    getRateLimitPath(uid, 'guideCrisis'),
  ];
}

function isCrisisTurn({dialogue, safety}: TurnResult): boolean {
  return (
    dialogue.state.safetyStatus !== 'clear' ||
    safety.safetyCategory === 'self_harm'
  );
}

/** Counts the message, and debits every tenth. Crisis help needs no membership or credit. */
export async function chargeMessage(
  transaction: Transaction,
  context: UserContext,
  result: TurnResult,
): Promise<void> {
  if (isCrisisTurn(result)) {
    return consumeUserRateLimit(transaction, context, 'guideCrisis');
  }
  const {uid, nowMs} = context;
  const usagePath = getStatePath(uid, 'guide');
  const usage = await readDocument(usagePath, guideUsageSchema, transaction);
  const balance = await readBalance(uid, transaction);
  await authorizeMemberCall(transaction, context, 'guide');

  const messageNumber = (usage?.countedMessageCount ?? 0) + 1;
  if (messageNumber % MESSAGES_PER_CREDIT === 0) {
    writeLedgerEntry(transaction, uid, balance, {
      id: `chat_${messageNumber}`,
      delta: -1,
      reason: 'chat',
      refId: result.dialogue.conversationId,
      createdAt: nowMs,
    });
  }
  transaction.set(getReference(usagePath), {
    countedMessageCount: messageNumber,
  });
}
