import {TRIAL_GRANT_CREDITS} from '@sotto/domain/credits';
import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {getStatePath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import {DAY_MS} from '@sotto/domain/time';

import {writeLedgerEntry} from '../../functions/src/credits/ledger';
import {
  getReference,
  runUserTransaction,
} from '../../functions/src/platform/documents';

interface MembershipSeed {
  uid: string;
  status: EntitlementStatus;
  balance?: number;
  nowMs: EpochMs;
}

export async function seedMembership({
  uid,
  status,
  balance = TRIAL_GRANT_CREDITS,
  nowMs,
}: MembershipSeed): Promise<void> {
  if (status === 'none') {
    return;
  }
  await runUserTransaction(uid, async transaction => {
    transaction.set(getReference(getStatePath(uid, 'entitlement')), {
      status,
      productId: 'sotto.monthly',
      periodEnd: new Date(nowMs + 7 * DAY_MS),
      storeTransactionId: `seed-${uid}`,
    });
    writeLedgerEntry(transaction, uid, 0, {
      id: 'seed',
      delta: balance,
      reason: 'grant',
      refId: null,
      createdAt: nowMs,
    });
  });
}
