/** The symmetric pentadiagonal system (WᵀPW) x = WᵀPμ for one dimension, padded by two rows. */
interface BandedSystem {
  diagonal: Float64Array;
  /** Element [row, row + 1]. */
  firstBand: Float64Array;
  /** Element [row, row + 2]. */
  secondBand: Float64Array;
  /** The right-hand side, which `solveSystem` replaces with the solution. */
  values: Float64Array;
}

/** One distribution a frame; null where the stream has no value (unvoiced log F0). */
type FrameDistributions = (Float32Array | null)[];

/** The delta window is [-0.5, 0, 0.5] and the delta-delta window is [1, -2, 1]. */
function fillSystem(
  {diagonal, firstBand, secondBand, values}: BandedSystem,
  distributions: FrameDistributions,
  dimension: number,
  dimensionCount: number,
): void {
  const lastFrame = distributions.length - 1;
  for (let frame = 0; frame <= lastFrame; frame++) {
    const distribution = distributions[frame];
    if (distribution === null) {
      diagonal[frame] = 1;
      continue;
    }
    const staticPrecision = 1 / distribution[3 * dimensionCount + dimension];
    diagonal[frame] += staticPrecision;
    values[frame] += staticPrecision * distribution[dimension];

    const isInterior =
      frame > 0 &&
      frame < lastFrame &&
      distributions[frame - 1] &&
      distributions[frame + 1];
    if (!isInterior) {
      continue;
    }
    const deltaPrecision = 1 / distribution[4 * dimensionCount + dimension];
    const accelerationPrecision =
      1 / distribution[5 * dimensionCount + dimension];
    const delta = deltaPrecision * distribution[dimensionCount + dimension];
    const acceleration =
      accelerationPrecision * distribution[2 * dimensionCount + dimension];

    diagonal[frame - 1] += accelerationPrecision + deltaPrecision / 4;
    diagonal[frame] += 4 * accelerationPrecision;
    diagonal[frame + 1] += accelerationPrecision + deltaPrecision / 4;
    firstBand[frame - 1] -= 2 * accelerationPrecision;
    firstBand[frame] -= 2 * accelerationPrecision;
    secondBand[frame - 1] += accelerationPrecision - deltaPrecision / 4;
    values[frame - 1] += acceleration - delta / 2;
    values[frame] -= 2 * acceleration;
    values[frame + 1] += acceleration + delta / 2;
  }
}

/** Gaussian elimination within the band, then back substitution. */
function solveSystem(
  {diagonal, firstBand, secondBand, values}: BandedSystem,
  rowCount: number,
): void {
  for (let row = 0; row < rowCount; row++) {
    const firstFactor = firstBand[row] / diagonal[row];
    const secondFactor = secondBand[row] / diagonal[row];
    diagonal[row + 1] -= firstFactor * firstBand[row];
    firstBand[row + 1] -= firstFactor * secondBand[row];
    diagonal[row + 2] -= secondFactor * secondBand[row];
    values[row + 1] -= firstFactor * values[row];
    values[row + 2] -= secondFactor * values[row];
  }
  for (let row = rowCount - 1; row >= 0; row--) {
    const knownTerms =
      firstBand[row] * values[row + 1] + secondBand[row] * values[row + 2];
    values[row] = (values[row] - knownTerms) / diagonal[row];
  }
}

/**
 * Maximum-likelihood parameter generation (MLPG): the smooth sequence that best fits each frame's
 * static, delta and delta-delta Gaussians. The result is frame-major, and 0 in null frames.
 */
export function generateTrajectory(
  distributions: FrameDistributions,
  dimensionCount: number,
): Float64Array {
  const frameCount = distributions.length;
  const trajectory = new Float64Array(frameCount * dimensionCount);
  const system = {
    diagonal: new Float64Array(frameCount + 2),
    firstBand: new Float64Array(frameCount + 2),
    secondBand: new Float64Array(frameCount + 2),
    values: new Float64Array(frameCount + 2),
  };
  for (let dimension = 0; dimension < dimensionCount; dimension++) {
    Object.values(system).forEach(array => array.fill(0));
    fillSystem(system, distributions, dimension, dimensionCount);
    solveSystem(system, frameCount);
    for (let frame = 0; frame < frameCount; frame++) {
      trajectory[frame * dimensionCount + dimension] = system.values[frame];
    }
  }
  return trajectory;
}
