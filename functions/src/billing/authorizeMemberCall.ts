import type {Transaction} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {consumeUserRateLimit, type LimitName} from '../platform/userRateLimits';
import {requireMembership} from './requireMembership';

/** Checks the membership and counts the call. It reads and then writes, so call it after the transaction's other reads. */
export async function authorizeMemberCall(
  transaction: Transaction,
  context: UserContext,
  limitName: LimitName,
): Promise<void> {
  await requireMembership(context.uid, transaction);
  await consumeUserRateLimit(transaction, context, limitName);
}
