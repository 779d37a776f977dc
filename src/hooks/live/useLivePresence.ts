import {SECOND_MS} from '@sotto/domain/time';
import {useEffect, useSyncExternalStore} from 'react';

import {enterRoom} from '../../services/live/enterRoom';
import {ObservableState} from '../../services/ObservableState';
import {usePlayback} from '../playback/usePlayback';
import {usePlaybackState} from '../playback/usePlaybackState';
import {useAccountScope} from '../useAccountScope';

/** Set only while the Live screen is mounted, so it must not be in the persisted store. */
const waitingRoom = new ObservableState<{roomId: string | null}>({
  roomId: null,
});

/** Counts the user as present in `roomId` before its audio plays. */
export function useWaitingRoomPresence(roomId: string | null): void {
  useEffect(() => {
    waitingRoom.update({roomId});
    return () => waitingRoom.update({roomId: null});
  }, [roomId]);
}

/** Keeps the user's one presence document while they wait for or listen to a live session. */
export function useLivePresence(): void {
  const scope = useAccountScope();
  const {onItemProgress} = usePlayback();
  const waitingRoomId = useSyncExternalStore(
    waitingRoom.subscribe,
    () => waitingRoom.current.roomId,
  );
  const playingRoomId = usePlaybackState(({item, status}) =>
    item?.kind === 'live' && (status === 'loading' || status === 'playing')
      ? item.id
      : null,
  );
  const roomId = playingRoomId ?? waitingRoomId;

  useEffect(() => {
    if (roomId === null) {
      return;
    }
    const {sendDueRequests, leaveRoom} = enterRoom(scope, roomId);
    const timer = setInterval(sendDueRequests, SECOND_MS);
    const unsubscribe = onItemProgress(sendDueRequests);
    return () => {
      clearInterval(timer);
      unsubscribe();
      leaveRoom();
    };
  }, [scope, roomId, onItemProgress]);
}
