import {ledgerEntrySchema} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import {getSessionPath} from '@sotto/domain/sessions';
import {DAY_MS} from '@sotto/domain/time';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {readBalance, writeLedgerEntry} from '../credits/ledger';
import {hasDocument, readQuery} from '../platform/documents';
import {getAttemptId, type RenderAttempt} from './render/renderJob';

const MAX_PROGRAM_RENDER_COUNT = 2;
const PROGRAM_RENDER_WINDOW_MS = 7 * DAY_MS;

type AttemptReason = 'session' | 'refund';

function getEntryId(reason: AttemptReason, attempt: RenderAttempt): string {
  return `${reason}_${getAttemptId(attempt)}`;
}

/** A deleted session's id stays taken once it has a debit, because a second debit would need the same entry id. */
export function listSessionIdPaths(uid: string, sessionId: string): string[] {
  const debitId = getEntryId('session', {uid, sessionId, attemptNumber: 1});
  return [getSessionPath(uid, sessionId), getUserPath(uid, 'ledger', debitId)];
}

export async function isSessionIdTaken(
  transaction: Transaction,
  uid: string,
  sessionId: string,
): Promise<boolean> {
  const results = await Promise.all(
    listSessionIdPaths(uid, sessionId).map(path =>
      hasDocument(path, transaction),
    ),
  );
  return results.includes(true);
}

/** Debits or refunds one attempt. It reads and then writes, so call it after the transaction's other reads. */
export async function writeAttemptEntry(
  transaction: Transaction,
  attempt: RenderAttempt,
  {
    reason,
    creditCost,
    nowMs,
  }: {reason: AttemptReason; creditCost: number; nowMs: EpochMs},
): Promise<void> {
  const balance = await readBalance(attempt.uid, transaction);
  writeLedgerEntry(transaction, attempt.uid, balance, {
    id: getEntryId(reason, attempt),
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
