import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import type {FirebaseHandles} from '../../../src/device/firebase';
import {FIREBASE_OPTIONS, getPorts, LOOPBACK_HOST} from '../../environment';
import {connectEmulators} from '../../fakes/connectEmulators';

export function createPreviewFirebase(): FirebaseHandles {
  const app = initializeApp(FIREBASE_OPTIONS);
  const auth = initializeAuth(app, {persistence: browserLocalPersistence});
  return connectEmulators(
    {auth, firestore: getFirestore(app), functions: getFunctions(app)},
    LOOPBACK_HOST,
    getPorts(Number(window.location.port)),
  );
}
