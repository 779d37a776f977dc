import type {ResetClip} from '@sotto/domain/catalog';
import {useCallback} from 'react';

import {createResetPlayable} from '../../services/catalog/playableItems';
import {usePrefetchItem} from '../playback/usePrefetchItem';
import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';

/** Stores every clip on the device. One is queued at a time, so other downloads can go between them. */
export function useResetPrefetch(clips: ResetClip[] | undefined): void {
  const prefetchItem = usePrefetchItem();
  const isOnline = useIsOnline();

  useForegroundEffect(
    useCallback(
      async signal => {
        for (const clip of clips ?? []) {
          if (isOnline && !signal.aborted) {
            await prefetchItem(createResetPlayable(clip));
          }
        }
      },
      [clips, isOnline, prefetchItem],
    ),
  );
}
