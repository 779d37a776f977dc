import {getSessionPath} from '@sotto/domain/sessions';
import {doc, updateDoc} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

export function renameSession(
  scope: AccountScope,
  sessionId: string,
  title: string,
): Promise<void> {
  const reference = doc(
    scope.firebase.firestore,
    getSessionPath(scope.uid, sessionId),
  );
  return sendRequest(scope, () => updateDoc(reference, {title}));
}
