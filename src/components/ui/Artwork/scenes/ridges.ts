import type {Random} from '@sotto/domain/random';

import {createTerrain, getGroundY} from '../geometry/terrain';
import type {Canvas, Shape} from '../geometry/types';
import {createWave, sampleOutline, type Wave} from '../geometry/waves';

export interface RidgeLayer {
  /** 0 at the horizon, 1 at the bottom edge. */
  groundFraction: number;
  /** A fraction of `canvas.unit`. */
  amplitude: number;
  proximity: number;
}

const LAYERS: RidgeLayer[] = [
  {groundFraction: -0.02, amplitude: 0.07, proximity: 0},
  {groundFraction: 0.14, amplitude: 0.07, proximity: 0.25},
  {groundFraction: 0.32, amplitude: 0.075, proximity: 0.5},
  {groundFraction: 0.53, amplitude: 0.07, proximity: 0.76},
  {groundFraction: 0.76, amplitude: 0.06, proximity: 1},
];

export function getRidgeY(
  canvas: Canvas,
  layer: RidgeLayer,
  elevation: number,
): number {
  return (
    getGroundY(canvas, layer.groundFraction) -
    elevation * layer.amplitude * canvas.unit
  );
}

export function createRidge(
  canvas: Canvas,
  layer: RidgeLayer,
  wave: Wave,
): Shape {
  const outline = sampleOutline(canvas, position =>
    getRidgeY(canvas, layer, wave(position)),
  );
  return createTerrain(canvas, outline, layer.proximity);
}

export function createRidgeScene(canvas: Canvas, random: Random): Shape[] {
  return LAYERS.map(layer => createRidge(canvas, layer, createWave(random)));
}
