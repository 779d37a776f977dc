import {createRandom, pickNumber, type Random} from '@sotto/domain/random';

import {createPolygonPath} from '../geometry/paths';
import type {Canvas, Point, Shape} from '../geometry/types';
import {createPeakWave, createWave} from '../geometry/waves';
import {createRidge, getRidgeY, type RidgeLayer} from './ridges';

interface PineLayer extends RidgeLayer {
  maxTreeCount: number;
  /** A fraction of `canvas.unit`. */
  treeHeight: number;
  maxTierCount: number;
}

const MOUNTAIN_LAYER: RidgeLayer = {
  groundFraction: -0.02,
  amplitude: 0.09,
  proximity: 0,
};

const PINE_LAYERS: PineLayer[] = [
  {
    groundFraction: 0.24,
    amplitude: 0.05,
    proximity: 0.28,
    maxTreeCount: 64,
    treeHeight: 0.045,
    maxTierCount: 2,
  },
  {
    groundFraction: 0.5,
    amplitude: 0.055,
    proximity: 0.6,
    maxTreeCount: 36,
    treeHeight: 0.1,
    maxTierCount: 5,
  },
  {
    groundFraction: 0.84,
    amplitude: 0.035,
    proximity: 1,
    maxTreeCount: 16,
    treeHeight: 0.27,
    maxTierCount: 9,
  },
];

/** Clockwise, like the terrain, so that their overlap is filled under the nonzero rule. */
function createPinePath(
  base: Point,
  height: number,
  tierCount: number,
): string {
  const topY = base.y - height;
  const rightSide = Array.from({length: tierCount}, (_, index) => {
    const fraction = (index + 1) / tierCount;
    const halfWidth = 0.21 * height * fraction;
    const y = topY + height * fraction;
    return [
      {x: base.x + halfWidth, y},
      {x: base.x + 0.48 * halfWidth, y: y - 0.015 * height},
    ];
  }).flat();
  const leftSide = rightSide
    .map(({x, y}) => ({x: 2 * base.x - x, y}))
    .reverse();
  return createPolygonPath([{x: base.x, y: topY}, ...rightSide, ...leftSide]);
}

function createPineRidge(
  canvas: Canvas,
  layer: PineLayer,
  random: Random,
): Shape {
  const wave = createWave(random);
  const ridge = createRidge(canvas, layer, wave);
  const countScale = Math.sqrt(canvas.density);
  const treeCount = Math.round(layer.maxTreeCount * countScale);
  const tierCount = Math.round(layer.maxTierCount * countScale);
  const treePaths = Array.from({length: treeCount}, (_, index) => {
    const position = (index + random()) / treeCount;
    // Taller trees at the edges frame the view.
    const edgeScale = 0.55 + 2.6 * (position - 0.5) ** 2;
    const height =
      layer.treeHeight *
      canvas.unit *
      edgeScale *
      pickNumber(0.7, 1.25, random);
    const base = {
      x: position * canvas.width,
      y: getRidgeY(canvas, layer, wave(position)) + 0.14 * height,
    };
    return createPinePath(base, height, tierCount);
  });
  return {...ridge, path: ridge.path + treePaths.join('')};
}

export function createPineScene(canvas: Canvas, random: Random): Shape[] {
  return [
    createRidge(canvas, MOUNTAIN_LAYER, createPeakWave(random)),
    // The tree count depends on the density, so each layer has its own sequence.
    ...PINE_LAYERS.map(layer =>
      createPineRidge(canvas, layer, createRandom(random())),
    ),
  ];
}
