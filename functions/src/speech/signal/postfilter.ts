import {calculatePower} from './melSpectrum';
import {CEPSTRUM_LENGTH, getCepstrum} from './speechParameters';

/** Applies `transformCepstrum` to each frame in place, and restores the frame's power. */
export function reshapeEnvelopes(
  cepstra: Float64Array,
  transformCepstrum: (cepstrum: Float64Array) => void,
): void {
  for (let frame = 0; frame < cepstra.length / CEPSTRUM_LENGTH; frame++) {
    const cepstrum = getCepstrum(cepstra, frame);
    const originalPower = calculatePower(cepstrum);
    transformCepstrum(cepstrum);
    cepstrum[0] += Math.log(originalPower / calculatePower(cepstrum)) / 2;
  }
}

/**
 * The mel-cepstral postfilter. Statistical averaging flattens formants, which sounds muffled; this
 * deepens them and leaves gain and spectral tilt (coefficients 0 and 1) unchanged.
 */
export function sharpenFormants(cepstra: Float64Array, emphasis: number): void {
  reshapeEnvelopes(cepstra, cepstrum => {
    for (let order = 2; order < CEPSTRUM_LENGTH; order++) {
      cepstrum[order] *= emphasis;
    }
  });
}
