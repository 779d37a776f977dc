// Second-order filters, designed by the formulas of the Audio EQ Cookbook.
import {SAMPLE_RATE_HZ} from './speechParameters';

/** Inaudible. Keeps feedback loops from decaying into denormal numbers, which are slow. */
const DENORMAL_OFFSET = 1e-20;

type Coefficients = [number, number, number];

interface Biquad {
  numerator: Coefficients;
  denominator: Coefficients;
}

function getDesignTerms(
  frequencyHz: number,
  qualityFactor: number,
): {cosine: number; alpha: number} {
  const radians = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return {
    cosine: Math.cos(radians),
    alpha: Math.sin(radians) / (2 * qualityFactor),
  };
}

export function designHighPass(
  frequencyHz: number,
  qualityFactor = Math.SQRT1_2,
): Biquad {
  const {cosine, alpha} = getDesignTerms(frequencyHz, qualityFactor);
  return {
    numerator: [(1 + cosine) / 2, -(1 + cosine), (1 + cosine) / 2],
    denominator: [1 + alpha, -2 * cosine, 1 - alpha],
  };
}

export function designPeak(frequencyHz: number, gainDb: number): Biquad {
  const {cosine, alpha} = getDesignTerms(frequencyHz, Math.SQRT1_2);
  const amplitude = 10 ** (gainDb / 40);
  return {
    numerator: [1 + alpha * amplitude, -2 * cosine, 1 - alpha * amplitude],
    denominator: [1 + alpha / amplitude, -2 * cosine, 1 - alpha / amplitude],
  };
}

export function designHighShelf(frequencyHz: number, gainDb: number): Biquad {
  const {cosine, alpha} = getDesignTerms(frequencyHz, Math.SQRT1_2);
  const amplitude = 10 ** (gainDb / 40);
  const [sum, difference] = [amplitude + 1, amplitude - 1];
  const slope = 2 * Math.sqrt(amplitude) * alpha;
  return {
    numerator: [
      amplitude * (sum + difference * cosine + slope),
      -2 * amplitude * (difference + sum * cosine),
      amplitude * (sum + difference * cosine - slope),
    ],
    denominator: [
      sum - difference * cosine + slope,
      2 * (difference - sum * cosine),
      sum - difference * cosine - slope,
    ],
  };
}

/** Transposed direct form II, in place. */
export function applyBiquad(
  samples: Float32Array,
  {numerator, denominator}: Biquad,
): void {
  const [b0, b1, b2] = numerator.map(value => value / denominator[0]);
  const [, a1, a2] = denominator.map(value => value / denominator[0]);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index];
    const filtered = b0 * input + DENORMAL_OFFSET + firstState;
    firstState = b1 * input - a1 * filtered + secondState;
    secondState = b2 * input - a2 * filtered;
    samples[index] = filtered;
  }
}
