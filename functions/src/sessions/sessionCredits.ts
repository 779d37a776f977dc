import {ledgerEntrySchema} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import {DAY_MS} from '@sotto/domain/time';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {readBalance, writeLedgerEntry} from '../credits/ledger';
import {readQuery} from '../platform/documents';
import {getAttemptId, type RenderAttempt} from './render/renderJob';

const MAX_PROGRAM_RENDER_COUNT = 2;
const PROGRAM_RENDER_WINDOW_MS = 7 * DAY_MS;

/** Debits or refunds one attempt. It reads and then writes, so call it after the transaction's other reads. */
export async function writeAttemptEntry(
  transaction: Transaction,
  attempt: RenderAttempt,
  {
    reason,
    creditCost,
    nowMs,
  }: {reason: 'session' | 'refund'; creditCost: number; nowMs: EpochMs},
): Promise<void> {
  const balance = await readBalance(attempt.uid, transaction);
  writeLedgerEntry(transaction, attempt.uid, balance, {
    id: `${reason}_${getAttemptId(attempt)}`,
    // Negating a cost of 0 would store -0.
    delta: reason === 'refund' ? creditCost : 0 - creditCost,
    reason,
    refId: attempt.sessionId,
    createdAt: nowMs,
  });
}

/** Counts the zero-credit debits in the window that were not refunded. */
export async function assertProgramRenderAvailable(
  transaction: Transaction,
  uid: string,
  nowMs: EpochMs,
): Promise<void> {
  const entries = await readQuery(
    getFirestore()
      .collection(getUserPath(uid, 'ledger'))
      .where('delta', '==', 0)
      .where('createdAt', '>', new Date(nowMs - PROGRAM_RENDER_WINDOW_MS)),
    ledgerEntrySchema,
    transaction,
  );
  const entryIds = new Set(entries.map(({id}) => id));
  const renderCount = entries.filter(
    ({id, reason}) =>
      reason === 'session' && !entryIds.has(id.replace(/^session/, 'refund')),
  ).length;
  if (renderCount >= MAX_PROGRAM_RENDER_COUNT) {
    throw new AppError(
      'program-render-limit',
      `renderCount=${renderCount} program renders lie within windowMs=${PROGRAM_RENDER_WINDOW_MS}`,
    );
  }
}
