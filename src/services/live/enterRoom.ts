import {
  COUNT_INTERVAL_MS,
  getPresencePath,
  HEARTBEAT_INTERVAL_MS,
  refreshListenerCountContract,
} from '@sotto/domain/live';
import {deleteDoc, doc, serverTimestamp, setDoc} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {ignoreFailure} from '../errors/ignoreFailure';
import {callFunction} from '../server/callFunction';
import {sendRequest} from '../server/sendRequest';

interface RoomPresence {
  /** Call about once a second. It keeps no timer, since Android suspends timers in the background. */
  sendDueRequests(): void;
  leaveRoom(): void;
}

/** A failed request needs no handling: the next heartbeat and the server's own recount correct it. */
export function enterRoom(scope: AccountScope, roomId: string): RoomPresence {
  const {clock, firebase, uid} = scope;
  const presence = doc(firebase.firestore, getPresencePath(uid));
  let heartbeatSentAtMs = clock.getNow();
  let recountDueAtMs = Infinity;

  const sendHeartbeat = (): Promise<void> =>
    sendRequest(scope, () =>
      setDoc(presence, {roomId, seenAt: serverTimestamp()}),
    );
  const requestCount = (): Promise<{isCounted: boolean}> =>
    callFunction(scope, refreshListenerCountContract, {roomId});

  async function registerPresence(): Promise<void> {
    await sendHeartbeat();
    // After the interval, either this request or another listener's has counted the arrival.
    if (!(await requestCount()).isCounted) {
      recountDueAtMs = clock.getNow() + COUNT_INTERVAL_MS;
    }
  }
  registerPresence().catch(ignoreFailure);

  return {
    sendDueRequests() {
      const nowMs = clock.getNow();
      // The absolute value covers a device clock that was set back.
      if (Math.abs(nowMs - heartbeatSentAtMs) >= HEARTBEAT_INTERVAL_MS) {
        heartbeatSentAtMs = nowMs;
        sendHeartbeat().catch(ignoreFailure);
      }
      if (nowMs >= recountDueAtMs) {
        recountDueAtMs = Infinity;
        requestCount().catch(ignoreFailure);
      }
    },
    leaveRoom() {
      // After a sign-out the rules would refuse the delete, so the presence is left to expire.
      if (firebase.auth.currentUser?.uid === uid) {
        sendRequest(scope, () => deleteDoc(presence))
          .then(requestCount)
          .catch(ignoreFailure);
      }
    },
  };
}
