import AsyncStorage from '@react-native-async-storage/async-storage';
import {type FirebaseOptions, initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import type {FirebaseHandles} from '../firebase';

export function createNativeFirebase(
  options: FirebaseOptions,
): FirebaseHandles {
  // Firestore's warning about a failed query includes its filters, which can hold a session title.
  setLogLevel('error');
  const app = initializeApp(options);
  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(AsyncStorage),
  });
  const functions = getFunctions(app);
  return {
    auth,
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
