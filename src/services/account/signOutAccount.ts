import {signOut} from 'firebase/auth';

import type {AccountScope} from '../AccountScope';
import {writeStoredValue} from '../storage/storedValue';
import {DEVICE_KEYS} from './deviceKeys';

/** The account's screens can write until they unmount, so clearDeviceData removes the data after the next sign-out. */
export function scheduleDeviceCleanup({
  uid,
  storage,
}: AccountScope): Promise<void> {
  return writeStoredValue(storage, DEVICE_KEYS.signedOutUid, uid);
}

export async function signOutAccount(scope: AccountScope): Promise<void> {
  await scheduleDeviceCleanup(scope);
  await signOut(scope.firebase.auth);
}
