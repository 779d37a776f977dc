import {getPrivatePath} from '@sotto/domain/paths';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@sotto/domain/time';
import type {Transaction} from 'firebase-admin/firestore';

import {consumeRateLimit, type RateLimit} from './consumeRateLimit';
import type {UserContext} from './context';

const USER_RATE_LIMITS = {
  capsule: {maxCount: 50, windowMs: DAY_MS},
  clone: {maxCount: 5, windowMs: DAY_MS},
  /** New, regenerated and copied drafts. */
  generation: {maxCount: 60, windowMs: HOUR_MS},
  guide: {maxCount: 20, windowMs: MINUTE_MS},
  /** Separate, so that ordinary messages cannot use it up. */
  guideCrisis: {maxCount: 20, windowMs: MINUTE_MS},
  program: {maxCount: 30, windowMs: HOUR_MS},
  report: {maxCount: 30, windowMs: DAY_MS},
  /** Shared by the free calls that run the sentence encoder. */
  text: {maxCount: 300, windowMs: HOUR_MS},
} satisfies Record<string, RateLimit>;

/** Counts one call of the account. It reads and then writes, so call it after the transaction's other reads. */
export function consumeUserRateLimit(
  transaction: Transaction,
  {uid, nowMs}: Pick<UserContext, 'uid' | 'nowMs'>,
  limitName: keyof typeof USER_RATE_LIMITS,
): Promise<void> {
  return consumeRateLimit(
    transaction,
    getPrivatePath(uid, `${limitName}RateLimit`),
    [USER_RATE_LIMITS[limitName]],
    nowMs,
  );
}
