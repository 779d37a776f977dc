import {AppError} from '@sotto/domain/errors';
import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getReference, readDocument} from './documents';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

const callLogSchema = z.object({callTimesMs: z.array(z.number())});

function assertWithinLimit(
  callTimesMs: EpochMs[],
  {maxCount, windowMs}: RateLimit,
  nowMs: EpochMs,
): void {
  const countedTimesMs = callTimesMs.filter(
    timeMs => timeMs > nowMs - windowMs,
  );
  if (countedTimesMs.length >= maxCount) {
    const retryAfterSec = Math.ceil(
      (Math.min(...countedTimesMs) + windowMs - nowMs) / SECOND_MS,
    );
    throw new AppError(
      'rate-limited',
      `maxCount=${maxCount} was reached within windowMs=${windowMs}`,
      {retryAfterSec},
    );
  }
}

/**
 * Counts one call in the sliding-window log at `path`, or throws `rate-limited`.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function consumeRateLimit(
  transaction: Transaction,
  path: string,
  limits: RateLimit[],
  nowMs: EpochMs,
): Promise<void> {
  const callTimesMs =
    (await readDocument(path, callLogSchema, transaction))?.callTimesMs ?? [];
  limits.forEach(limit => assertWithinLimit(callTimesMs, limit, nowMs));

  const retentionMs = Math.max(...limits.map(limit => limit.windowMs));
  transaction.set(getReference(path), {
    callTimesMs: [
      ...callTimesMs.filter(timeMs => timeMs > nowMs - retentionMs),
      nowMs,
    ],
    expiresAt: new Date(nowMs + retentionMs),
  });
}
