import type {RemainingTimes} from '@sotto/domain/playback';
import {MINUTE_MS, SECOND_MS} from '@sotto/domain/time';

import type {Clock} from '../../device/clock';
import type {ObservableState} from '../ObservableState';
import {
  type Countdown,
  getDeadlineMs,
  type PlaybackState,
} from './playbackState';

export const MAX_REPEAT_MIN = 8 * 60;

/** Minutes, the end of the item, or null for no timer. */
export type SleepSetting = number | 'end' | null;

/** Stores deadlines for progress ticks to check, because Android suspends JS timers in the background. */
export class PlaybackTimers {
  constructor(
    private readonly clock: Clock,
    private readonly state: ObservableState<PlaybackState>,
  ) {}

  setSleepTimer(setting: SleepSetting): void {
    this.state.update(
      setting === 'end'
        ? {shouldSleepAtEnd: true, sleepTimer: null, repeat: null}
        : {shouldSleepAtEnd: false, sleepTimer: this.createCountdown(setting)},
    );
  }

  setRepeat(durationMin: number | null): void {
    this.state.update(
      durationMin === null
        ? {repeat: null}
        : {
            shouldSleepAtEnd: false,
            repeat: this.createCountdown(Math.min(durationMin, MAX_REPEAT_MIN)),
          },
    );
  }

  getRemainingTimes(): RemainingTimes {
    const {item, positionSec, repeat, shouldSleepAtEnd} = this.state.current;
    const untilEndSec =
      item && !repeat ? item.durationSec - positionSec : Infinity;
    return {
      untilEndSec,
      untilSleepSec: shouldSleepAtEnd
        ? untilEndSec
        : this.getUntilDeadlineSec(),
    };
  }

  hasExpired(): boolean {
    return this.getUntilDeadlineSec() <= 0;
  }

  clearIfExpired(): void {
    if (this.hasExpired()) {
      this.state.update({sleepTimer: null, repeat: null});
    }
  }

  private getUntilDeadlineSec(): number {
    return (
      (getDeadlineMs(this.state.current) - this.clock.getNow()) / SECOND_MS
    );
  }

  private createCountdown(durationMin: number | null): Countdown | null {
    return durationMin === null
      ? null
      : {
          durationMin,
          deadlineMs: this.clock.getNow() + durationMin * MINUTE_MS,
        };
  }
}
