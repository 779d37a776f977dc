import FFT from 'fft.js';

/** Zero-pads `samples`. Spectra hold interleaved real and imaginary parts. */
function calculateSpectrum(fft: FFT, samples: Float32Array): Float64Array {
  const padded = new Float32Array(fft.size);
  padded.set(samples);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, padded);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function multiplySpectra(
  first: Float64Array,
  second: Float64Array,
): Float64Array {
  const product = new Float64Array(first.length);
  for (let real = 0; real < product.length; real += 2) {
    const imaginary = real + 1;
    product[real] =
      first[real] * second[real] - first[imaginary] * second[imaginary];
    product[imaginary] =
      first[real] * second[imaginary] + first[imaginary] * second[real];
  }
  return product;
}

/** Overlap-add FFT convolution, truncated to the length of `samples`. */
export function convolveSamples(
  samples: Float32Array,
  impulseResponse: Float32Array,
): Float32Array {
  const blockSize = 2 ** Math.ceil(Math.log2(impulseResponse.length));
  const fft = new FFT(2 * blockSize);
  const responseSpectrum = calculateSpectrum(fft, impulseResponse);
  const blockOutput = new Float64Array(2 * fft.size);
  const output = new Float32Array(samples.length + fft.size);
  for (let offset = 0; offset < samples.length; offset += blockSize) {
    const block = samples.subarray(offset, offset + blockSize);
    fft.inverseTransform(
      blockOutput,
      multiplySpectra(calculateSpectrum(fft, block), responseSpectrum),
    );
    for (let frame = 0; frame < fft.size; frame++) {
      output[offset + frame] += blockOutput[2 * frame];
    }
  }
  return output.subarray(0, samples.length);
}
