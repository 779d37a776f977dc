import {
  getLivePhase,
  type LiveOccurrence,
  type LivePhase,
} from '@sotto/domain/live';
import type {EpochMs} from '@sotto/domain/schemas';
import {useEffect, useMemo, useState} from 'react';

import {useWaitingRoomPresence} from '../../../hooks/live/useLivePresence';
import {useServerClock} from '../../../hooks/live/useServerClock';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useDownload} from '../../../hooks/playback/useDownload';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {usePrefetchItem} from '../../../hooks/playback/usePrefetchItem';
import {useAction} from '../../../hooks/useAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {createLivePlayable} from '../../../services/catalog/playableItems';
import type {Download} from '../../../services/downloads/DownloadManager';

export interface LiveRoomModel {
  phase: LivePhase;
  download: Download;
  isJoining: boolean;
  isListening: boolean;
  errorMessage: string | null;
  joinSession(): void;
  leaveSession(): void;
  retryDownload(): void;
}

export function useLiveRoom(
  occurrence: LiveOccurrence,
  nowMs: EpochMs,
): LiveRoomModel {
  const {controller} = useAudioServices();
  const {getServerNow, synchronizeClock} = useServerClock();
  const prefetchItem = usePrefetchItem();
  const isOnline = useIsOnline();
  const phase = getLivePhase(occurrence, nowMs);
  const item = useMemo(
    () => createLivePlayable(occurrence, getServerNow),
    [occurrence, getServerNow],
  );
  const status = usePlaybackState(state =>
    state.item?.id === item.id ? state.status : 'idle',
  );
  const playbackErrorMessage = usePlaybackState(state =>
    state.item?.id === item.id ? state.errorMessage : null,
  );

  // Stays true until playback has started, so presence has no gap at the start.
  const [isWaiting, setIsWaiting] = useState(false);
  useKeepAwake(isWaiting);
  useWaitingRoomPresence(isWaiting ? occurrence.roomId : null);
  useEffect(() => {
    if (isWaiting && phase === 'live') {
      controller.playItem(item);
    }
    setIsWaiting(phase === 'waiting' && isOnline);
  }, [isWaiting, phase, isOnline, controller, item]);

  useEffect(() => {
    if (isWaiting) {
      prefetchItem(item);
    }
  }, [isWaiting, prefetchItem, item]);

  const join = useAction(async () => {
    await synchronizeClock();
    await controller.playItem(item);
  });

  return {
    phase,
    download: useDownload(item.audioPath),
    isJoining: join.isPending || status === 'loading',
    isListening: status === 'playing' && phase === 'live',
    errorMessage: join.errorMessage ?? playbackErrorMessage,
    joinSession: () => join.run(),
    leaveSession: () => controller.stop(),
    retryDownload: () => prefetchItem(item),
  };
}
