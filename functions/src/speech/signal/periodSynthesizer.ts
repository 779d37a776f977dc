import FFT from 'fft.js';

import {createRandom, pickItem} from '@sotto/domain/random';

import {warpFrequency} from './melSpectrum';
import {createNoiseSpectra} from './noiseSpectra';
import {lookUpCosine, lookUpSine} from './sineTable';
import {WARPING_ALPHA} from './speechParameters';

export const RESPONSE_LENGTH = 512;
/** Room before the pulse for the ringing of the zero-phase band filters. */
const PRE_DELAY_SAMPLES = 32;
const BIN_COUNT = RESPONSE_LENGTH / 2;
const RADIANS_PER_BIN = Math.PI / BIN_COUNT;
const NOISE_SPECTRA = createNoiseSpectra(RESPONSE_LENGTH, PRE_DELAY_SAMPLES);

/** For each linear-frequency bin, the fractional index on the mel-warped axis that it reads. */
function calculateWarpedBins(formantRatio: number): Float64Array {
  return Float64Array.from({length: BIN_COUNT}, (_, bin) => {
    const radians =
      Math.min(bin / formantRatio, BIN_COUNT - 1) * RADIANS_PER_BIN;
    return warpFrequency(radians, WARPING_ALPHA) / RADIANS_PER_BIN;
  });
}

/** The gain in each bin of the linear-phase filter with the given `taps`. */
export function calculateBandResponse(taps: number[]): Float64Array {
  const centerIndex = (taps.length - 1) / 2;
  return Float64Array.from({length: BIN_COUNT}, (_, bin) =>
    taps.reduce(
      (sum, tap, index) =>
        sum + tap * Math.cos(bin * RADIANS_PER_BIN * (index - centerIndex)),
      0,
    ),
  );
}

/**
 * Synthesizes one pitch period in the frequency domain: a pulse and a noise burst, mixed band
 * by band and filtered by a minimum-phase envelope. Spectra are interleaved [real, imaginary].
 * Buffers are reused, because a session has about 100,000 periods.
 */
export class PeriodSynthesizer {
  private readonly fft = new FFT(RESPONSE_LENGTH);
  private readonly random = createRandom('excitation');
  private readonly warpedBins: Float64Array;
  private readonly fftInput = new Float64Array(RESPONSE_LENGTH);
  private readonly fftOutput = new Float64Array(2 * RESPONSE_LENGTH);
  /** [log magnitude, phase] on the mel-warped axis. */
  private readonly envelope = new Float64Array(2 * RESPONSE_LENGTH);
  private readonly noiseShares = new Float64Array(BIN_COUNT);

  constructor(
    private readonly bandResponses: Float64Array[],
    formantRatio: number,
  ) {
    this.warpedBins = calculateWarpedBins(formantRatio);
  }

  /** The Fourier transform of a causal cepstrum is the complex logarithm of its minimum-phase filter. */
  setEnvelope(cepstrum: Float64Array): void {
    this.fftInput.fill(0).set(cepstrum);
    this.fft.realTransform(this.envelope, this.fftInput);
  }

  setUnvoiced(): void {
    this.noiseShares.fill(1);
  }

  setAperiodicity(aperiodicityDb: Float64Array): void {
    const noiseShares = this.noiseShares.fill(0);
    this.bandResponses.forEach((response, band) => {
      const share = Math.min(1, 10 ** (aperiodicityDb[band] / 10));
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        noiseShares[bin] += share * response[bin];
      }
    });
  }

  /** Overlap-adds the period from sample `start` to sample `end`, both fractional, into `output`. */
  addPeriod(output: Float32Array, start: number, end: number): void {
    const startIndex = Math.floor(start);
    // This amplitude gives the excitation unit power over the period.
    this.filterExcitation(
      Math.sqrt(end - start),
      PRE_DELAY_SAMPLES + start - startIndex,
    );
    this.addInverseTransform(output, startIndex);
  }

  /** Leaves the period's Hartley spectrum (real minus imaginary part) in `fftInput`, without DC. */
  private filterExcitation(amplitude: number, pulseDelaySamples: number): void {
    const {envelope, noiseShares, warpedBins} = this;
    const noiseSpectrum = pickItem(NOISE_SPECTRA, this.random);
    const hartleySpectrum = this.fftInput.fill(0);
    const stepReal = Math.cos(RADIANS_PER_BIN * pulseDelaySamples);
    const stepImaginary = -Math.sin(RADIANS_PER_BIN * pulseDelaySamples);
    let pulseReal = 1;
    let pulseImaginary = 0;

    for (let bin = 1; bin < BIN_COUNT; bin++) {
      const warpedBin = Math.floor(warpedBins[bin]);
      const fraction = warpedBins[bin] - warpedBin;
      const offset = 2 * warpedBin;
      const logMagnitude =
        envelope[offset] + fraction * (envelope[offset + 2] - envelope[offset]);
      const phase =
        envelope[offset + 1] +
        fraction * (envelope[offset + 3] - envelope[offset + 1]);
      const magnitude = amplitude * Math.exp(logMagnitude);
      const filterReal = magnitude * lookUpCosine(phase);
      const filterImaginary = magnitude * lookUpSine(phase);

      // A delayed pulse's spectrum rotates by the same angle from each bin to the next.
      const rotatedReal = pulseReal * stepReal - pulseImaginary * stepImaginary;
      pulseImaginary = pulseReal * stepImaginary + pulseImaginary * stepReal;
      pulseReal = rotatedReal;
      const sourceReal =
        pulseReal + noiseShares[bin] * (noiseSpectrum[2 * bin] - pulseReal);
      const sourceImaginary =
        pulseImaginary +
        noiseShares[bin] * (noiseSpectrum[2 * bin + 1] - pulseImaginary);

      const real = sourceReal * filterReal - sourceImaginary * filterImaginary;
      const imaginary =
        sourceReal * filterImaginary + sourceImaginary * filterReal;
      hartleySpectrum[bin] = real - imaginary;
      hartleySpectrum[RESPONSE_LENGTH - bin] = real + imaginary;
    }
  }

  /** The Hartley transform is its own inverse, so a real FFT replaces a complex one at half the cost. */
  private addInverseTransform(output: Float32Array, startIndex: number): void {
    const {fftOutput} = this;
    this.fft.realTransform(fftOutput, this.fftInput);
    output[startIndex] += fftOutput[0] / RESPONSE_LENGTH;
    output[startIndex + BIN_COUNT] +=
      fftOutput[2 * BIN_COUNT] / RESPONSE_LENGTH;
    for (let index = 1; index < BIN_COUNT; index++) {
      const real = fftOutput[2 * index] / RESPONSE_LENGTH;
      const imaginary = fftOutput[2 * index + 1] / RESPONSE_LENGTH;
      output[startIndex + index] += real - imaginary;
      output[startIndex + RESPONSE_LENGTH - index] += real + imaginary;
    }
  }
}
