import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** An HTTP function is at `${functionsUrl}/${name}`. */
  functionsUrl: string;
}
