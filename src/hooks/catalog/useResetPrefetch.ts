import type {ResetClip} from '@sotto/domain/catalog';
import {useEffect} from 'react';

import {createResetPlayable} from '../../services/catalog/playableItems';
import {usePrefetchItem} from '../playback/usePrefetchItem';
import {useIsOnline} from '../useIsOnline';

/** Stores every clip on the device. One is queued at a time, so other downloads can go between them. */
export function useResetPrefetch(clips: ResetClip[] | undefined): void {
  const prefetchItem = usePrefetchItem();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isActive = isOnline;
    async function prefetchClips(): Promise<void> {
      for (const clip of clips ?? []) {
        if (isActive) {
          await prefetchItem(createResetPlayable(clip));
        }
      }
    }
    prefetchClips();
    return () => {
      isActive = false;
    };
  }, [clips, isOnline, prefetchItem]);
}
