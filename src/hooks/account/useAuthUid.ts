import {onAuthStateChanged} from 'firebase/auth';
import {useEffect, useState} from 'react';
import {z} from 'zod';

import {
  readStoredValue,
  writeStoredValue,
} from '../../services/storage/storedValue';
import {useDeviceServices} from '../useDeviceServices';

const LAST_UID_KEY = 'device:lastUid';

/**
 * Null when signed out, and undefined until known. Firebase Auth waits for the network
 * before it reports a stored login, so the last known uid stands in until then.
 */
export function useAuthUid(): string | null | undefined {
  const {firebase, storage} = useDeviceServices();
  const [lastUid, setLastUid] = useState<string>();
  const [confirmedUid, setConfirmedUid] = useState<string | null>();

  useEffect(() => {
    readStoredValue(storage, LAST_UID_KEY, z.string().nullable()).then(uid =>
      setLastUid(uid ?? undefined),
    );
    return onAuthStateChanged(firebase.auth, user => {
      const uid = user?.uid ?? null;
      setConfirmedUid(uid);
      writeStoredValue(storage, LAST_UID_KEY, uid);
    });
  }, [firebase, storage]);

  return confirmedUid === undefined ? lastUid : confirmedUid;
}
