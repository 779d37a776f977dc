import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import type {FirebaseHandles} from '../../src/device/firebase';
import {getFunctionsUrl, type Ports} from '../environment';

export function connectEmulators(
  handles: Omit<FirebaseHandles, 'functionsUrl'>,
  host: string,
  ports: Ports,
): FirebaseHandles {
  connectAuthEmulator(handles.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(handles.firestore, host, ports.firestore);
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return {...handles, functionsUrl: getFunctionsUrl(host, ports)};
}
