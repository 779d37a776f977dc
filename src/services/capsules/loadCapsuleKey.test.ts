import {TEST_CAPSULE_KEY} from '../../../dev/testing/app/capsuleFixtures';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {serveFunctions} from '../../../dev/testing/app/serveFunctions';
import {loadCapsuleKey} from './loadCapsuleKey';

beforeEach(() => {
  serveFunctions({getCapsuleKey: () => TEST_CAPSULE_KEY});
});

test('the cached key is not given to another account', async () => {
  const scope = createTestServices();
  await loadCapsuleKey(scope);
  scope.settings.network.setValue('offline');

  await expect(
    loadCapsuleKey({...scope, uid: 'other-user'}),
  ).rejects.toMatchObject({code: 'offline'});
});

test('the key loads when secure storage fails', async () => {
  const scope = createTestServices();
  const rejectAccess = () =>
    Promise.reject(new Error('The Keystore is unavailable'));
  const secureStorage = {
    ...scope.secureStorage,
    getItem: rejectAccess,
    setItem: rejectAccess,
  };

  expect(await loadCapsuleKey({...scope, secureStorage})).toEqual(
    TEST_CAPSULE_KEY,
  );
});
