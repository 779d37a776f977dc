// Each hook keeps one list of the store in step with the server while it is mounted, and returns
// the stored list, which is also there offline.
import type {UnknownAction} from '@reduxjs/toolkit';
import {
  type LibraryItem,
  libraryItemSchema,
  type ResetClip,
  resetClipSchema,
} from '@sotto/domain/catalog';
import {type LiveEvent, liveEventSchema} from '@sotto/domain/live';
import {musicTrackSchema} from '@sotto/domain/music';
import {getUserPath} from '@sotto/domain/paths';
import {DAY_MS} from '@sotto/domain/time';
import {stockVoiceSchema} from '@sotto/domain/voices';
import {limit, orderBy, type QueryConstraint, where} from 'firebase/firestore';
import {useMemo} from 'react';
import {z} from 'zod';

import {catalogSlice} from '../../store/catalog/catalogSlice';
import {useAppSelector} from '../../store/typedHooks';
import {useServerNow} from '../live/useServerClock';
import {useAccountScope} from '../useAccountScope';
import {useCollectionQuery} from '../useCollectionQuery';
import {useQuery} from '../useQuery';
import {useStoreSync} from '../useStoreSync';
import type {Resource} from '../useSubscription';

const IN_DISPLAY_ORDER = [orderBy('order')];
const PUBLISHED_ROWS = [where('isPublished', '==', true)];
const ALL_ROWS: QueryConstraint[] = [];
const MAX_LIVE_EVENT_COUNT = 20;

const favouriteSchema = z.object({id: z.string()});
const {actions} = catalogSlice;

/** `constraints` must be memoized. */
function useCollectionSync<Schema extends z.ZodType>(
  path: string,
  constraints: QueryConstraint[],
  schema: Schema,
  createAction: (rows: z.output<Schema>[]) => UnknownAction,
): Resource<z.output<Schema>[]> {
  const resource = useQuery(useCollectionQuery(path, constraints), schema);
  useStoreSync(resource, createAction);
  return resource;
}

export function useVoiceAndMusicSync(): void {
  useCollectionSync(
    'voices',
    IN_DISPLAY_ORDER,
    stockVoiceSchema,
    actions.setVoices,
  );
  useCollectionSync(
    'music',
    IN_DISPLAY_ORDER,
    musicTrackSchema,
    actions.setMusicTracks,
  );
}

/** Also syncs the favourites. The rules refuse it without a membership. */
export function useLibraryItems(): Resource<LibraryItem[]> {
  const favouritesPath = getUserPath(useAccountScope().uid, 'favourites');
  useCollectionSync(
    favouritesPath,
    ALL_ROWS,
    favouriteSchema,
    actions.setFavourites,
  );
  const resource = useCollectionSync(
    'libraryItems',
    PUBLISHED_ROWS,
    libraryItemSchema,
    actions.setLibraryItems,
  );
  const data = useAppSelector(state => state.catalog.libraryItems);
  return {...resource, data};
}

export function useResetClips(): Resource<ResetClip[]> {
  const resource = useCollectionSync(
    'resetClips',
    PUBLISHED_ROWS,
    resetClipSchema,
    actions.setResetClips,
  );
  const data = useAppSelector(state => state.catalog.resetClips);
  return {...resource, data};
}

/** From the previous UTC date, which is still today in western zones. */
export function useLiveEvents(): Resource<LiveEvent[]> {
  const earliestMs = useServerNow(DAY_MS) - DAY_MS;
  const constraints = useMemo(
    () => [
      where('startsAt', '>=', new Date(earliestMs)),
      orderBy('startsAt'),
      limit(MAX_LIVE_EVENT_COUNT),
    ],
    [earliestMs],
  );
  const resource = useCollectionSync(
    'liveEvents',
    constraints,
    liveEventSchema,
    actions.setLiveEvents,
  );
  const data = useAppSelector(state => state.catalog.liveEvents);
  return {...resource, data};
}
