import {AppError} from '@sotto/domain/errors';
import {signOut} from 'firebase/auth';

import type {ProviderOutcome} from '../../../dev/fakes/createFakePlatformSignIn';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {serveFunctions} from '../../../dev/testing/app/serveFunctions';
import {signInAs} from '../../../dev/testing/app/signInAs';
import {getAccountKey} from '../storage/accountPaths';
import {clearDeviceData} from './clearDeviceData';
import {deleteAccount} from './deleteAccount';

async function createAppleAccount(sheetOutcome: ProviderOutcome) {
  const scope = createTestServices();
  await signInAs(scope, scope.uid);
  serveFunctions({deleteAccount: () => ({})});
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
  serveFunctions({
    deleteAccount: () => new AppError('account-deleted', 'Test'),
  });

  expect(await deleteAccount(createTestServices())).toBe('deleted');
});

describe('a deletion with no response', () => {
  async function failDeletion() {
    const scope = await createAppleAccount('success');
    const draftKey = getAccountKey(scope.uid, 'draft:capsule');
    await scope.storage.setItem(draftKey, 'Dear me');
    serveFunctions({deleteAccount: () => new AppError('timeout', 'Test')});
    await expect(deleteAccount(scope)).rejects.toMatchObject({code: 'timeout'});
    return {scope, draftKey};
  }

  test('keeps the login and the drafts', async () => {
    const {scope, draftKey} = await failDeletion();

    expect(scope.firebase.auth.currentUser).not.toBeNull();
    expect(await scope.storage.getItem(draftKey)).toBe('Dear me');
  });

  test('removes the drafts once Firebase Auth signs out', async () => {
    const {scope, draftKey} = await failDeletion();

    await signOut(scope.firebase.auth);
    await clearDeviceData(scope);

    expect(await scope.storage.getItem(draftKey)).toBeNull();
  });
});

test('the cleanup after a deletion empties the widget', async () => {
  const scope = await createAppleAccount('success');

  await deleteAccount(scope);
  await clearDeviceData(scope);

  expect(scope.widget.updates).toEqual([[]]);
});
