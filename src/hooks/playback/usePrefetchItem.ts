import {useCallback} from 'react';

import {loadScript} from '../../services/downloads/loadScript';
import type {PlayableItem} from '../../services/playback/PlayableItem';
import {useMusicTracks} from '../catalog/useMusicTracks';
import {useAccountScope} from '../useAccountScope';
import {useAudioServices} from './useAudioServices';

/**
 * The returned function stores an item's audio, script and music for offline use, and skips
 * what is already stored. It never rejects: `useDownload` reports a failure of the audio.
 */
export function usePrefetchItem(): (item: PlayableItem) => Promise<void> {
  const scope = useAccountScope();
  const {downloads} = useAudioServices();
  const musicTracks = useMusicTracks();
  return useCallback(
    async ({audioPath, scriptPath, musicId}) => {
      if (await downloads.prefetchAudio(audioPath)) {
        const music = musicTracks.find(track => track.id === musicId);
        await Promise.allSettled([
          scriptPath && loadScript(scope, audioPath, scriptPath),
          music && downloads.prefetchAudio(music.audioPath),
        ]);
      }
    },
    [scope, downloads, musicTracks],
  );
}
