import {z} from 'zod';

import type {DeviceServices} from '../../device/DeviceServices';
import {getAccountKey, readStoredValue} from '../storage/storedValue';
import {DEVICE_KEYS} from './deviceKeys';

async function removeAccountData(
  {storage, secureStorage, files, sharing}: DeviceServices,
  uid: string,
): Promise<void> {
  const accountKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(getAccountKey(uid, '')),
  );
  const keys = [...accountKeys, DEVICE_KEYS.birthDate, DEVICE_KEYS.email];
  await Promise.all([
    ...keys.map(key => storage.removeItem(key)),
    files.removePath(`accounts/${uid}`),
    secureStorage.clearItems(),
    sharing.removeSharedFiles(),
  ]);
}

/** An involuntary sign-out records no signedOutUid, which keeps drafts and the queue. */
async function removeSignedOutAccount(services: DeviceServices): Promise<void> {
  const {storage} = services;
  const uid = await readStoredValue(
    storage,
    DEVICE_KEYS.signedOutUid,
    z.string(),
  );
  if (uid !== null) {
    await removeAccountData(services, uid);
    await storage.removeItem(DEVICE_KEYS.signedOutUid);
  }
}

/** Runs whenever the app is signed out, so it also resumes after an interruption. */
export async function clearDeviceData(services: DeviceServices): Promise<void> {
  await Promise.all([
    removeSignedOutAccount(services),
    services.push.cancelAll(),
    services.widget.setAffirmations([]),
  ]);
}
