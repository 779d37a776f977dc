import {MUSIC_CROSSFADE_SEC} from '@sotto/domain/music';

/** Rendered and then discarded, so that a file opens on sustained notes and a full reverb. */
export const PRE_ROLL_SEC = 12;

/** All times count from the start of the pre-roll. */
export type Timeline = {
  /** Length of the render, pre-roll included. */
  durationSec: number;
  /** Midpoint of the fade-in. */
  loopStartSec: number;
  /** From the midpoint of the fade-in to the midpoint of the fade-out. */
  loopDurationSec: number;
};

export function createTimeline(fileDurationSec: number): Timeline {
  return {
    durationSec: PRE_ROLL_SEC + fileDurationSec,
    loopStartSec: PRE_ROLL_SEC + MUSIC_CROSSFADE_SEC / 2,
    loopDurationSec: fileDurationSec - MUSIC_CROSSFADE_SEC,
  };
}

/** Divides the loop into `barCount` bars, which puts the seam on a bar line. `barPosition` may be fractional. */
export function getBarTimeSec(
  timeline: Timeline,
  barPosition: number,
  barCount: number,
): number {
  return (
    timeline.loopStartSec + (timeline.loopDurationSec * barPosition) / barCount
  );
}
