import {getPrivatePath} from '@sotto/domain/paths';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@sotto/domain/time';
import type {Transaction} from 'firebase-admin/firestore';

import {consumeRateLimit, type RateLimit} from './consumeRateLimit';
import type {UserContext} from './context';
import {runUserTransaction} from './transactions';

const USER_RATE_LIMITS = {
  approval: {maxCount: 120, windowMs: HOUR_MS},
  capsule: {maxCount: 50, windowMs: DAY_MS},
  clone: {maxCount: 5, windowMs: DAY_MS},
  /** New, regenerated and copied drafts. */
  generation: {maxCount: 60, windowMs: HOUR_MS},
  guide: {maxCount: 20, windowMs: MINUTE_MS},
  /** Separate, so that ordinary messages cannot use it up. */
  guideCrisis: {maxCount: 20, windowMs: MINUTE_MS},
  /** Every message is screened for a crisis, so this also counts those that are then refused. */
  guideScreening: {maxCount: 60, windowMs: MINUTE_MS},
  program: {maxCount: 30, windowMs: HOUR_MS},
  receipt: {maxCount: 60, windowMs: HOUR_MS},
  /** New reflections. The app keeps a refused one queued. */
  reflection: {maxCount: 200, windowMs: DAY_MS},
  report: {maxCount: 30, windowMs: DAY_MS},
  spokenReply: {maxCount: 20, windowMs: MINUTE_MS},
  /** Shared by the free calls that run the sentence encoder. */
  text: {maxCount: 300, windowMs: HOUR_MS},
} satisfies Record<string, RateLimit>;

export type LimitName = keyof typeof USER_RATE_LIMITS;
type LimitContext = Pick<UserContext, 'uid' | 'nowMs'>;

export function getRateLimitPath(uid: string, limitName: LimitName): string {
  return getPrivatePath(uid, `${limitName}RateLimit`);
}

/** Counts one call of the account. It reads and then writes, so call it after the transaction's other reads. */
export function consumeUserRateLimit(
  transaction: Transaction,
  {uid, nowMs}: LimitContext,
  limitName: LimitName,
): Promise<void> {
  return consumeRateLimit(
    transaction,
    getRateLimitPath(uid, limitName),
    [USER_RATE_LIMITS[limitName]],
    nowMs,
  );
}

/** Counts one call in a transaction of its own, ahead of work that runs outside one. */
export function countUserCall(
  context: LimitContext,
  limitName: LimitName,
): Promise<void> {
  return runUserTransaction(
    context.uid,
    transaction => consumeUserRateLimit(transaction, context, limitName),
    [getRateLimitPath(context.uid, limitName)],
  );
}
