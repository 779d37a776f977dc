import {type AppError, hasErrorCode} from '@sotto/domain/errors';
import {reflectionSchema, taskCompletionSchema} from '@sotto/domain/practice';
import {countDaysBetween} from '@sotto/domain/time';
import {z} from 'zod';

import type {AccountScope} from '../AccountScope';
import {createId} from '../createId';
import {getAccountKey} from '../storage/accountPaths';
import {readStoredValue, writeStoredValue} from '../storage/storedValue';

const queuedItemSchema = z.discriminatedUnion('kind', [
  reflectionSchema.extend({kind: z.literal('reflection')}),
  taskCompletionSchema.extend({kind: z.literal('task')}),
]);
export type QueuedItem = z.infer<typeof queuedItemSchema>;

type QueueScope = Pick<AccountScope, 'storage' | 'uid'>;

interface QueueEntry {
  key: string;
  item: QueuedItem;
}

interface FlushHandlers {
  sendItem(item: QueuedItem): Promise<void>;
  /** Called for a task that the server can never accept. */
  onTaskRefused(error: AppError): void;
}

function getKeyPrefix(uid: string): string {
  return getAccountKey(uid, 'practiceQueue:');
}

function isFinalRefusal(error: unknown): error is AppError {
  return hasErrorCode(
    error,
    'membership-required',
    'program-not-started',
    'program-day-locked',
  );
}

async function readEntries({storage, uid}: QueueScope): Promise<QueueEntry[]> {
  const allKeys = await storage.getAllKeys();
  const entries: QueueEntry[] = [];
  for (const key of allKeys.filter(name =>
    name.startsWith(getKeyPrefix(uid)),
  )) {
    const item = await readStoredValue(storage, key, queuedItemSchema);
    if (item !== null) {
      entries.push({key, item});
    }
  }
  return entries.sort((first, second) =>
    countDaysBetween(second.item.date, first.item.date),
  );
}

/** Oldest first. */
export async function readQueuedItems(
  scope: QueueScope,
): Promise<QueuedItem[]> {
  return (await readEntries(scope)).map(({item}) => item);
}

/** An edit gets its own key too, so removing a sent version cannot remove a newer one. */
export function enqueueItem(
  {storage, uid}: QueueScope,
  item: QueuedItem,
): Promise<void> {
  return writeStoredValue(storage, getKeyPrefix(uid) + createId(), item);
}

/**
 * An item is removed only after the server has answered, and the server ignores a repeat,
 * so each takes effect exactly once. A reflection stays queued until it is stored.
 */
export async function flushQueue(
  scope: QueueScope,
  {sendItem, onTaskRefused}: FlushHandlers,
): Promise<{removedCount: number}> {
  let removedCount = 0;
  for (const {key, item} of await readEntries(scope)) {
    try {
      await sendItem(item);
    } catch (error) {
      if (hasErrorCode(error, 'offline', 'timeout', 'unauthenticated')) {
        break;
      }
      if (item.kind === 'reflection' || !isFinalRefusal(error)) {
        continue;
      }
      onTaskRefused(error);
    }
    await scope.storage.removeItem(key);
    removedCount += 1;
  }
  return {removedCount};
}
