import {createCapsuleNotification} from '@sotto/content/notifications';

import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {getAccountKey, getCacheKey} from '../storage/accountPaths';
import {clearDeviceData} from './clearDeviceData';
import {DEVICE_KEYS} from './deviceKeys';
import {signOutAccount} from './signOutAccount';

async function createUsedDevice() {
  const scope = createTestServices();
  await scope.storage.setItem(getAccountKey(scope.uid, 'draft:focus'), 'text');
  await scope.storage.setItem(DEVICE_KEYS.birthDate, 'date');
  await scope.storage.setItem(DEVICE_KEYS.email, 'address');
  await scope.secureStorage.setItem('capsuleKey', 'key');
  await scope.files.writeText(`accounts/${scope.uid}/downloads/a.m4a`, 'audio');
  await scope.sharing.shareFile({
    name: 'a.json',
    mimeType: 'application/json',
    text: '{}',
  });
  return scope;
}

test('sign-out removes the stored keys, the files and the secure storage', async () => {
  const scope = await createUsedDevice();

  await signOutAccount(scope);
  await clearDeviceData(scope);

  expect(await scope.storage.getAllKeys()).toEqual([]);
  expect(await scope.secureStorage.getItem('capsuleKey')).toBeNull();
  expect(scope.files.contents.size).toBe(0);
  expect(scope.sharing.sharedFiles).toEqual([]);
});

test.each([
  DEVICE_KEYS.refusedBirthDate,
  getAccountKey('other-user', 'draft:focus'),
])('sign-out keeps %s', async key => {
  const scope = await createUsedDevice();
  await scope.storage.setItem(key, 'value');

  await signOutAccount(scope);
  await clearDeviceData(scope);

  expect(await scope.storage.getAllKeys()).toEqual([key]);
});

test('an involuntary sign-out keeps drafts', async () => {
  const scope = await createUsedDevice();
  const expectedKeys = await scope.storage.getAllKeys();

  await clearDeviceData(scope);

  expect(await scope.storage.getAllKeys()).toEqual(expectedKeys);
});

test('a cleanup that failed is finished by the next one', async () => {
  const scope = await createUsedDevice();
  const failingFiles = {
    ...scope.files,
    removePath: () => Promise.reject(new Error('The file is busy')),
  };
  await signOutAccount(scope);
  await expect(
    clearDeviceData({...scope, files: failingFiles}),
  ).rejects.toThrow();

  await clearDeviceData(scope);

  expect(scope.files.contents.size).toBe(0);
});

test('an involuntary sign-out cancels scheduled notifications', async () => {
  const scope = await createUsedDevice();
  await scope.push.schedule(
    createCapsuleNotification('first', Date.parse('2030-01-01')),
  );

  await clearDeviceData(scope);

  expect(await scope.push.getScheduledIds()).toEqual([]);
});

test('sign-out empties the widget', async () => {
  const scope = await createUsedDevice();

  await signOutAccount(scope);
  await clearDeviceData(scope);

  expect(scope.widget.updates).toEqual([[]]);
});

test('an involuntary sign-out empties the widget', async () => {
  const scope = await createUsedDevice();

  await clearDeviceData(scope);

  expect(scope.widget.updates).toEqual([[]]);
});

test('an involuntary sign-out removes cached data, downloads and the capsule key', async () => {
  const scope = await createUsedDevice();
  const cacheKey = getCacheKey(scope.uid, 'store');
  await scope.storage.setItem(cacheKey, 'state');

  await clearDeviceData(scope);

  expect(await scope.storage.getItem(cacheKey)).toBeNull();
  expect(scope.files.contents.size).toBe(0);
  expect(await scope.secureStorage.getItem('capsuleKey')).toBeNull();
});
