import {DEFAULT_MUSIC_ID} from '@sotto/domain/music';
import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppSelector, useAppStore} from '../../store/typedHooks';
import {useMusicTracks} from '../catalog/useMusicTracks';
import {useAudioServices} from '../playback/useAudioServices';
import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';
import {useSessionStorage} from './useSessionStorage';

/** Downloads recent ready sessions and the default music, and retries on reconnecting. */
export function useAutomaticDownloads(): void {
  const store = useAppStore();
  const isOnline = useIsOnline();
  const {downloads} = useAudioServices();
  const {downloadSession} = useSessionStorage();
  const musicPath = useMusicTracks().find(
    track => track.id === DEFAULT_MUSIC_ID,
  )?.audioPath;
  const sessionIds = useAppSelector(
    ({sessions}) =>
      sessions.recentSessions
        .map(session => session.id)
        .filter(id => id in sessions.savedSessions),
    shallowEqual,
  );

  useForegroundEffect(
    useCallback(() => {
      if (isOnline) {
        const {savedSessions} = store.getState().sessions;
        sessionIds
          .flatMap(id => savedSessions[id] ?? [])
          .forEach(downloadSession);
      }
    }, [store, isOnline, downloadSession, sessionIds]),
  );

  useForegroundEffect(
    useCallback(() => {
      if (isOnline && musicPath) {
        downloads.prefetchAudio(musicPath);
      }
    }, [isOnline, downloads, musicPath]),
  );
}
