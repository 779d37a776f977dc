export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

export function measurePower(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] * samples[index];
  }
  return energy / samples.length;
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

/** Returns views. The last block may be shorter. */
export function splitIntoBlocks(
  samples: Float32Array,
  blockSize: number,
): Float32Array[] {
  return Array.from(
    {length: Math.ceil(samples.length / blockSize)},
    (_, index) => samples.subarray(index * blockSize, (index + 1) * blockSize),
  );
}

/** In place. `blockGains[i]` applies at the start of block `i`. Gains are interpolated. */
export function applyBlockGains(
  samples: Float32Array,
  blockGains: number[],
  blockSize: number,
): void {
  blockGains.forEach((gain, blockIndex) => {
    const gainStep =
      ((blockGains.at(blockIndex + 1) ?? gain) - gain) / blockSize;
    const startIndex = blockIndex * blockSize;
    const endIndex = Math.min(samples.length, startIndex + blockSize);
    for (let index = startIndex; index < endIndex; index++) {
      samples[index] *= gain + gainStep * (index - startIndex);
    }
  });
}
