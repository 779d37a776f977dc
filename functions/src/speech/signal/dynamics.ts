import {applyBiquad, designHighPass} from './biquad';
import {
  applyBlockGains,
  convertDbToGain,
  measurePeak,
  measurePower,
  splitIntoBlocks,
} from './levels';
import {FRAME_SIZE} from './speechParameters';

const BLOCK_SIZE = FRAME_SIZE;
/** The largest gain ratios between consecutive 5 ms blocks. */
const ATTACK_RATIO = convertDbToGain(1.5);
const RELEASE_RATIO = convertDbToGain(0.5);

const SIBILANCE_FILTER = designHighPass(3500);
const SIBILANCE_THRESHOLD = convertDbToGain(-31);
const SIBILANCE_COMPRESSION_RATIO = 2;

/** Lowers the gain ahead of each block that needs it, and lets it recover gradually. */
function applyGainReduction(samples: Float32Array, maxGains: number[]): void {
  // A block lies between two gain points, so both must respect its maximum.
  const gains = maxGains.map((gain, index) =>
    Math.min(1, gain, maxGains[Math.max(0, index - 1)]),
  );
  for (let index = 1; index < gains.length; index++) {
    gains[index] = Math.min(gains[index], gains[index - 1] * RELEASE_RATIO);
  }
  for (let index = gains.length - 2; index >= 0; index--) {
    gains[index] = Math.min(gains[index], gains[index + 1] * ATTACK_RATIO);
  }
  applyBlockGains(samples, gains, BLOCK_SIZE);
}

/** A wideband de-esser, in place. Its threshold assumes speech near -18 LUFS. */
export function softenSibilants(samples: Float32Array): void {
  const sibilance = samples.slice();
  applyBiquad(sibilance, SIBILANCE_FILTER);
  const maxGains = splitIntoBlocks(sibilance, BLOCK_SIZE).map(block => {
    const overshoot = Math.sqrt(measurePower(block)) / SIBILANCE_THRESHOLD;
    return overshoot ** (1 / SIBILANCE_COMPRESSION_RATIO - 1);
  });
  applyGainReduction(samples, maxGains);
}

/** A look-ahead limiter, in place: no sample exceeds `ceilingDb`, and none is clipped. */
export function limitPeaks(samples: Float32Array, ceilingDb: number): void {
  const ceiling = convertDbToGain(ceilingDb);
  const maxGains = splitIntoBlocks(samples, BLOCK_SIZE).map(
    block => ceiling / measurePeak(block),
  );
  applyGainReduction(samples, maxGains);
}
