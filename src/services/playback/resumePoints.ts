import {z} from 'zod';

import type {AccountScope} from '../AccountScope';
import {ignoreFailure} from '../errors/ignoreFailure';
import {getAccountKey} from '../storage/accountPaths';
import {readStoredValue, writeStoredValue} from '../storage/storedValue';
import {hasRatings, isFullSession, type PlayableItem} from './PlayableItem';
import type {PlaybackState} from './playbackState';

/** An item that stops this close to either end starts from the beginning next time. */
const RESTART_MARGIN_SEC = 10;

const resumePointSchema = z.object({
  positionSec: z.number(),
  skippedSec: z.number(),
  musicId: z.string().nullable(),
  ratingBefore: z.number().nullable(),
});

type StartState = z.infer<typeof resumePointSchema> & {
  isAwaitingRating: boolean;
};

function getResumeKey(uid: string, itemId: string): string {
  return getAccountKey(uid, `resumePoint:${itemId}`);
}

export async function readStartState(
  {storage, uid}: AccountScope,
  item: PlayableItem,
): Promise<StartState> {
  const point = await readStoredValue(
    storage,
    getResumeKey(uid, item.id),
    resumePointSchema,
  );
  if (
    point &&
    point.positionSec > RESTART_MARGIN_SEC &&
    point.positionSec < item.durationSec - RESTART_MARGIN_SEC
  ) {
    return {...point, isAwaitingRating: false};
  }
  return {
    positionSec: 0,
    skippedSec: 0,
    musicId: (point ?? item).musicId,
    ratingBefore: null,
    isAwaitingRating: hasRatings(item),
  };
}

export function saveResumePoint(
  {storage, uid}: AccountScope,
  state: PlaybackState,
): void {
  if (state.item && isFullSession(state.item)) {
    // A full disk must not stop playback, so a failed write loses only the position.
    writeStoredValue(
      storage,
      getResumeKey(uid, state.item.id),
      resumePointSchema.parse(state),
    ).catch(ignoreFailure);
  }
}

export function removeResumePoint(
  {storage, uid}: AccountScope,
  itemId: string,
): Promise<void> {
  return storage.removeItem(getResumeKey(uid, itemId));
}
