import {type Receipt, receiptSchema} from '@sotto/domain/entitlement';

import type {AccountScope} from '../AccountScope';
import {getAccountKey} from '../storage/accountPaths';
import {readStoredValue, writeStoredValue} from '../storage/storedValue';

const KEY_NAME = 'pendingReceipt';

/** A receipt that the store has issued and the server has not yet judged. */
export function readPendingReceipt({
  storage,
  uid,
}: AccountScope): Promise<Receipt | null> {
  return readStoredValue(storage, getAccountKey(uid, KEY_NAME), receiptSchema);
}

export function savePendingReceipt(
  {storage, uid}: AccountScope,
  receipt: Receipt,
): Promise<void> {
  return writeStoredValue(storage, getAccountKey(uid, KEY_NAME), receipt);
}

export function removePendingReceipt({
  storage,
  uid,
}: AccountScope): Promise<void> {
  return storage.removeItem(getAccountKey(uid, KEY_NAME));
}
