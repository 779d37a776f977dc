import {z} from 'zod';

import type {DeviceServices} from '../../device/DeviceServices';
import {getDownloadDirectory} from '../downloads/downloadPaths';
import {
  getAccountDirectory,
  getAccountKey,
  parseCacheKeyUid,
} from '../storage/accountPaths';
import {readStoredValue} from '../storage/storedValue';
import {DEVICE_KEYS} from './deviceKeys';

/** An involuntary sign-out records no signedOutUid, which keeps drafts and the queue. */
async function removeSignedOutAccount({
  storage,
  files,
}: DeviceServices): Promise<void> {
  const uid = await readStoredValue(
    storage,
    DEVICE_KEYS.signedOutUid,
    z.string(),
  );
  if (uid === null) {
    return;
  }
  const accountKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(getAccountKey(uid, '')),
  );
  const keys = [...accountKeys, DEVICE_KEYS.birthDate, DEVICE_KEYS.email];
  await Promise.all(keys.map(key => storage.removeItem(key)));
  await files.removePath(getAccountDirectory(uid));
  await storage.removeItem(DEVICE_KEYS.signedOutUid);
}

/** An involuntary sign-out can mean that the account was deleted on another device. */
async function removeCachedData({
  storage,
  files,
}: DeviceServices): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    const uid = parseCacheKeyUid(key);
    if (uid !== null) {
      await files.removePath(getDownloadDirectory(uid));
      await storage.removeItem(key);
    }
  }
}

/** Runs whenever the app is signed out, so it also resumes after an interruption. */
export async function clearDeviceData(services: DeviceServices): Promise<void> {
  await Promise.all([
    removeSignedOutAccount(services).then(() => removeCachedData(services)),
    services.secureStorage.clearItems(),
    services.sharing.removeSharedFiles(),
    services.push.cancelAll(),
    services.widget.setAffirmations([]),
  ]);
}
