import type {ProviderOutcome} from '../../../dev/fakes/createFakePlatformSignIn';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {answerFunctionCalls} from '../../../dev/testing/app/answerFunctionCalls';
import {clearDeviceData} from './clearDeviceData';
import {deleteAccount} from './deleteAccount';
import {signInWithPlatform} from './signInWithPlatform';

afterEach(() => jest.restoreAllMocks());

async function createAppleAccount(sheetOutcome: ProviderOutcome) {
  const scope = createTestServices();
  // One body answers Firebase Auth's token exchange, its user lookup and deleteAccount.
  answerFunctionCalls({
    idToken: 'id-token',
    refreshToken: 'refresh-token',
    expiresIn: '3600',
    localId: scope.uid,
    users: [
      {localId: scope.uid, providerUserInfo: [{providerId: 'apple.com'}]},
    ],
    result: {},
  });
  await signInWithPlatform(scope);
  scope.platformSignIn.settings.outcome.setValue(sheetOutcome);
  return scope;
}

test('cancelling Apple’s sheet keeps the account', async () => {
  const scope = await createAppleAccount('cancelled');

  expect(await deleteAccount(scope)).toBe('cancelled');
  expect(scope.firebase.auth.currentUser).not.toBeNull();
});

test('a failed Apple revocation does not stop the deletion', async () => {
  const scope = await createAppleAccount('provider error');

  expect(await deleteAccount(scope)).toBe('deleted-without-revocation');
  expect(scope.firebase.auth.currentUser).toBeNull();
});

test('a retry after a lost response counts as deleted', async () => {
  answerFunctionCalls({
    error: {
      status: 'UNAUTHENTICATED',
      details: {code: 'account-deleted', details: {}},
    },
  });

  expect(await deleteAccount(createTestServices())).toBe('deleted');
});

test('a failed deletion schedules no cleanup of the device', async () => {
  const scope = createTestServices();

  await expect(deleteAccount(scope)).rejects.toMatchObject({code: 'timeout'});

  expect(await scope.storage.getAllKeys()).toEqual([]);
});

test('the cleanup after a deletion empties the widget', async () => {
  const scope = await createAppleAccount('success');

  await deleteAccount(scope);
  await clearDeviceData(scope);

  expect(scope.widget.updates).toEqual([[]]);
});
