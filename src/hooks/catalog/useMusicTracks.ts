import type {MusicTrack} from '@sotto/domain/music';

import {useAppSelector} from '../../store/typedHooks';

/** In display order. Empty until the first sync, and available offline afterwards. */
export function useMusicTracks(): MusicTrack[] {
  return useAppSelector(state => state.catalog.musicTracks);
}
