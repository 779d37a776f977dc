import type {Clock} from '../../device/clock';
import type {PlaybackState} from './playbackState';

/** Keeps any two listeners of a live event within a second of each other. */
const MAX_DRIFT_SEC = 0.4;
/** A slow seek causes drift itself, so corrections are spaced out. */
const CORRECTION_INTERVAL_MS = 10_000;

export class LiveDrift {
  private correctedAtMs = 0;

  constructor(private readonly clock: Clock) {}

  /** The position that the caller must seek to, or null when no correction is due. */
  takeCorrection({item, positionSec}: PlaybackState): number | null {
    if (!item?.getLiveOffsetSec) {
      return null;
    }
    const offsetSec = Math.min(item.getLiveOffsetSec(), item.durationSec);
    const nowMs = this.clock.getNow();
    if (
      Math.abs(offsetSec - positionSec) <= MAX_DRIFT_SEC ||
      Math.abs(nowMs - this.correctedAtMs) < CORRECTION_INTERVAL_MS
    ) {
      return null;
    }
    this.correctedAtMs = nowMs;
    return offsetSec;
  }
}
