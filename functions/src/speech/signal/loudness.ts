import {calculateSum} from '@sotto/domain/pacing';

import {applyBiquad, designHighPass, designHighShelf} from './biquad';
import {measurePower, splitIntoBlocks} from './levels';
import {SAMPLE_RATE_HZ} from './speechParameters';
import {calculateMean} from './statistics';

const K_WEIGHTING = [designHighShelf(1500, 4), designHighPass(38, 0.5)];
const HOP_SIZE = 0.1 * SAMPLE_RATE_HZ;
const HOPS_PER_WINDOW = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

function measureGatedLufs(windowPowers: number[], gateLufs: number): number {
  const powers = windowPowers.filter(
    power => convertPowerToLufs(power) > gateLufs,
  );
  return powers.length === 0
    ? -Infinity
    : convertPowerToLufs(calculateMean(powers));
}

/** Integrated loudness (ITU-R BS.1770) of `samples` with silence on both sides. -Infinity when silent. */
export function measureLoudnessLufs(samples: Float32Array): number {
  const weightedSamples = samples.slice();
  K_WEIGHTING.forEach(filter => applyBiquad(weightedSamples, filter));
  const hopPowers = splitIntoBlocks(weightedSamples, HOP_SIZE).map(
    measurePower,
  );
  const windowPowers = Array.from(
    {length: hopPowers.length + HOPS_PER_WINDOW},
    (_, endIndex) =>
      calculateSum(
        hopPowers.slice(Math.max(0, endIndex - HOPS_PER_WINDOW), endIndex),
      ) / HOPS_PER_WINDOW,
  );
  const relativeGateLufs =
    measureGatedLufs(windowPowers, ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU;
  return measureGatedLufs(
    windowPowers,
    Math.max(ABSOLUTE_GATE_LUFS, relativeGateLufs),
  );
}
