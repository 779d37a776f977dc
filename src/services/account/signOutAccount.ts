import {signOut} from 'firebase/auth';

import type {AccountScope} from '../AccountScope';
import {writeStoredValue} from '../storage/storedValue';
import {DEVICE_KEYS} from './deviceKeys';

/** The account's screens can write until they unmount, so clearDeviceData removes the data afterwards. */
export async function signOutAccount({
  uid,
  storage,
  firebase,
}: AccountScope): Promise<void> {
  await writeStoredValue(storage, DEVICE_KEYS.signedOutUid, uid);
  await signOut(firebase.auth);
}
