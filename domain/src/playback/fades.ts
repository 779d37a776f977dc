import type {LayerGains} from './gains';

const END_FADE_SEC = 5;
const SLEEP_FADE_SEC = 15;
// Progress arrives in ticks, so a fade reaches zero this long before its end.
const SILENT_MARGIN_SEC = 0.5;

/** Each is Infinity when nothing is due. */
export interface RemainingTimes {
  untilEndSec: number;
  untilSleepSec: number;
}

function calculateFade(remainingSec: number, fadeSec: number): number {
  const fraction = (remainingSec - SILENT_MARGIN_SEC) / fadeSec;
  // A squared ramp sounds even, where a linear one seems to drop at the end.
  return Math.min(1, Math.max(0, fraction)) ** 2;
}

/** The end of an item fades the music. A sleep timer fades both layers. */
export function applyFades(
  gains: LayerGains,
  {untilEndSec, untilSleepSec}: RemainingTimes,
): LayerGains {
  const sleepFade = calculateFade(untilSleepSec, SLEEP_FADE_SEC);
  const endFade = calculateFade(untilEndSec, END_FADE_SEC);
  return {
    voice: gains.voice * sleepFade,
    music: gains.music * Math.min(sleepFade, endFade),
  };
}
