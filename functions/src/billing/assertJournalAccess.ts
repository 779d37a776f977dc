import type {Entitlement} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import {canWriteJournal} from '@sotto/domain/practice';

/** Guards reflections and capsules. */
export function assertJournalAccess(entitlement: Entitlement | null): void {
  const status = entitlement?.status ?? 'none';
  if (!canWriteJournal(status)) {
    throw new AppError(
      'membership-required',
      `Entitlement status=${status} gives no journal access`,
    );
  }
}
