import type {Random} from '@sotto/domain/random';

import type {ReverbOptions} from './reverb';
import type {Stereo} from './stereo';
import type {Timeline} from './timeline';

export type Composition = {
  /** Returns the dry mix, `timeline.durationSec` long, at any level. */
  renderMix: (timeline: Timeline, random: Random) => Stereo | Promise<Stereo>;
  reverb?: ReverbOptions;
  lowpassHz: number;
  /** Fraction of the slow loudness variation that mastering removes, from 0 to 1. */
  levelingRatio: number;
};
