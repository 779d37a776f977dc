import {onAuthStateChanged} from 'firebase/auth';
import {useCallback, useSyncExternalStore} from 'react';

import {useDeviceServices} from '../useDeviceServices';

/** Null until Firebase Auth has restored the login. */
export function useAccountEmail(): string | null {
  const {auth} = useDeviceServices().firebase;
  return useSyncExternalStore(
    useCallback(listener => onAuthStateChanged(auth, listener), [auth]),
    () => auth.currentUser?.email ?? null,
  );
}
