import {onAuthStateChanged} from 'firebase/auth';
import {useEffect, useState} from 'react';
import {z} from 'zod';

import {DEVICE_KEYS} from '../../services/account/deviceKeys';
import {ignoreFailure} from '../../services/errors/ignoreFailure';
import {
  readStoredValue,
  writeStoredValue,
} from '../../services/storage/storedValue';
import {useDeviceServices} from '../useDeviceServices';

/**
 * Null when signed out, and undefined until known. Firebase Auth waits for the network
 * before it reports a stored login, so the last known uid stands in until then.
 */
export function useAuthUid(): string | null | undefined {
  const {firebase, storage} = useDeviceServices();
  const [lastUid, setLastUid] = useState<string>();
  const [confirmedUid, setConfirmedUid] = useState<string | null>();

  useEffect(() => {
    readStoredValue(storage, DEVICE_KEYS.lastUid, z.string().nullable()).then(
      uid => setLastUid(uid ?? undefined),
    );
    return onAuthStateChanged(firebase.auth, user => {
      const uid = user?.uid ?? null;
      setConfirmedUid(uid);
      writeStoredValue(storage, DEVICE_KEYS.lastUid, uid).catch(ignoreFailure);
    });
  }, [firebase, storage]);

  return confirmedUid === undefined ? lastUid : confirmedUid;
}
