import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {initializeAuth, inMemoryPersistence} from 'firebase/auth';
import {disableNetwork, getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import type {FirebaseHandles} from '../../../src/device/firebase';
import {FIREBASE_OPTIONS} from '../../environment';

// Auth and callable functions go through fetch. serveFunctions and signInAs answer it.
beforeEach(() => {
  globalThis.fetch = jest.fn(() =>
    Promise.reject(new TypeError('Component tests have no network')),
  );
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The real SDK with no server: listeners stay silent, and calls fail as unreachable. */
export function createDisconnectedFirebase(): FirebaseHandles {
  const app = initializeApp(FIREBASE_OPTIONS, `test-${getApps().length}`);
  const auth = initializeAuth(app, {persistence: inMemoryPersistence});
  const firestore = getFirestore(app);
  disableNetwork(firestore);
  return {
    auth,
    firestore,
    functions: getFunctions(app),
    functionsUrl: 'https://functions.invalid',
  };
}
