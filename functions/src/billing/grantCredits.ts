import {getGrantCredits, TRIAL_PERIOD_KEY} from '@sotto/domain/credits';
import {getUserPath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';

import {readBalance, writeLedgerEntry} from '../credits/ledger';
import {getReference} from '../platform/documents';

// The id names no store transaction, so an account has one trial grant at most.
const TRIAL_ENTRY_ID = 'grant_trial';

interface GrantRequest {
  uid: string;
  transactionHash: string;
  periodKeys: string[];
  nowMs: EpochMs;
}

/** Writes one ledger row a period. It reads and then writes, so call it after the transaction's other reads. */
export async function grantCredits(
  transaction: Transaction,
  {uid, transactionHash, periodKeys, nowMs}: GrantRequest,
): Promise<void> {
  const trialEntry = await transaction.get(
    getReference(getUserPath(uid, 'ledger', TRIAL_ENTRY_ID)),
  );
  let balance = await readBalance(uid, transaction);
  for (const periodKey of periodKeys) {
    const isTrial = periodKey === TRIAL_PERIOD_KEY;
    if (isTrial && trialEntry.exists) {
      continue;
    }
    balance = writeLedgerEntry(transaction, uid, balance, {
      id: isTrial ? TRIAL_ENTRY_ID : `grant_${transactionHash}_${periodKey}`,
      delta: getGrantCredits(periodKey),
      reason: 'grant',
      refId: periodKey,
      createdAt: nowMs,
    });
  }
}
