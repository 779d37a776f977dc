import {AppError} from '@sotto/domain/errors';
import {getServerTimeContract} from '@sotto/domain/live';

import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {serveFunctions} from '../../../dev/testing/app/serveFunctions';
import {signInAs} from '../../../dev/testing/app/signInAs';
import {callFunction} from './callFunction';

test('an account that was deleted on another device is signed out', async () => {
  const scope = createTestServices();
  await signInAs(scope, scope.uid);
  serveFunctions({
    getServerTime: () => new AppError('account-deleted', 'Test'),
  });

  await expect(
    callFunction(scope, getServerTimeContract, {}),
  ).rejects.toThrow();

  expect(scope.firebase.auth.currentUser).toBeNull();
});
