import type {Composition} from '../Composition';
import {renderBrownNoise} from '../noise';

export const brownNoise: Composition = {
  renderMix: ({durationSec}, random) =>
    renderBrownNoise({durationSec, lowHz: 100, highHz: 8000}, random),
  lowpassHz: 8000,
  levelingRatio: 0,
};
