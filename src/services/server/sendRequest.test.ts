import {signOut} from 'firebase/auth';

import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {signInAs} from '../../../dev/testing/app/signInAs';
import {REQUEST_TIMEOUT_MS, sendRequest} from './sendRequest';

test('an offline request is refused before it starts', async () => {
  const services = createTestServices();
  services.settings.network.setValue('offline');
  const startRequest = jest.fn();

  await expect(sendRequest(services, startRequest)).rejects.toMatchObject({
    code: 'offline',
  });
  expect(startRequest).not.toHaveBeenCalled();
});

test('a request with no response fails with timeout', async () => {
  const request = sendRequest(
    createTestServices(),
    () => new Promise(() => {}),
  );

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({code: 'timeout'});
});

test("a function's error keeps its code and details", async () => {
  const details = {code: 'insufficient-credits', details: {creditCost: 6}};

  const request = sendRequest(createTestServices(), () =>
    Promise.reject({code: 'functions/failed-precondition', details}),
  );

  await expect(request).rejects.toMatchObject(details);
});

test('a write that the rules refuse fails with permission-denied', async () => {
  const request = sendRequest(createTestServices(), () =>
    Promise.reject({code: 'permission-denied'}),
  );

  await expect(request).rejects.toMatchObject({code: 'permission-denied'});
});

test('a request of one account is not sent while another is signed in', async () => {
  const scope = createTestServices();
  await signInAs(scope, 'next-user');
  const startRequest = jest.fn();

  await expect(sendRequest(scope, startRequest)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(startRequest).not.toHaveBeenCalled();
});

test('a response that arrives after a sign-out is discarded', async () => {
  const scope = createTestServices();
  await signInAs(scope, scope.uid);

  const request = sendRequest(scope, async () => {
    await signOut(scope.firebase.auth);
    return 'private text';
  });

  await expect(request).rejects.toMatchObject({code: 'unauthenticated'});
});
