import type {EpochMs} from '@sotto/domain/schemas';

import type {PlayableItem} from './PlayableItem';

export type PlaybackStatus =
  'idle' | 'loading' | 'playing' | 'paused' | 'completed' | 'failed';

export interface Countdown {
  durationMin: number;
  deadlineMs: EpochMs;
}

export interface PlaybackState {
  item: PlayableItem | null;
  status: PlaybackStatus;
  errorMessage: string | null;
  startedAtMs: EpochMs;
  positionSec: number;
  /** Seeks forward minus seeks back, in this pass. */
  skippedSec: number;
  musicId: string | null;
  /** Why the voice plays without the chosen music. */
  musicErrorMessage: string | null;
  sleepTimer: Countdown | null;
  /** The sleep timer's "end of session" setting. */
  shouldSleepAtEnd: boolean;
  repeat: Countdown | null;
  /** A tapping session stays paused until its first rating is given or skipped. */
  isAwaitingRating: boolean;
  ratingBefore: number | null;
  ratingAfter: number | null;
}

export const IDLE_STATE: PlaybackState = {
  item: null,
  status: 'idle',
  errorMessage: null,
  startedAtMs: 0,
  positionSec: 0,
  skippedSec: 0,
  musicId: null,
  musicErrorMessage: null,
  sleepTimer: null,
  shouldSleepAtEnd: false,
  repeat: null,
  isAwaitingRating: false,
  ratingBefore: null,
  ratingAfter: null,
};

export function isTrackLoaded({status}: PlaybackState): boolean {
  return status === 'playing' || status === 'paused';
}

/** When the sleep timer or the repeat ends, whichever is first. Infinity when neither is set. */
export function getDeadlineMs({sleepTimer, repeat}: PlaybackState): EpochMs {
  return Math.min(
    sleepTimer?.deadlineMs ?? Infinity,
    repeat?.deadlineMs ?? Infinity,
  );
}
