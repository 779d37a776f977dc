import {pickNumber, type Random} from '@sotto/domain/random';

import {createBandPath, createPolygonPath} from '../geometry/paths';
import {getGroundY} from '../geometry/terrain';
import type {Canvas, Shape} from '../geometry/types';
import {createPeakWave, createWave, sampleOutline} from '../geometry/waves';
import {createRidge, type RidgeLayer} from './ridges';

/**
 * `baseline` and `height` are fractions of the sky's height. More bands would
 * each be so faint that 8-bit blending shifts their hue.
 */
const CURTAINS = [
  {baseline: 0.4, height: 0.4, brightness: 0.34, maxBandCount: 9},
  {baseline: 0.66, height: 0.5, brightness: 0.95, maxBandCount: 20},
];

const PEAK_LAYERS: RidgeLayer[] = [
  {groundFraction: 0.04, amplitude: 0.1, proximity: 0.4},
  {groundFraction: 0.36, amplitude: 0.09, proximity: 0.7},
];

const FOREGROUND_LAYER: RidgeLayer = {
  groundFraction: 0.74,
  amplitude: 0.05,
  proximity: 1,
};

/** Darkens the sky, against which the curtains would otherwise be faint. */
function createNightShade(canvas: Canvas): Shape {
  const color = canvas.palette.shade;
  return {
    path: createBandPath(canvas, 0, canvas.height),
    fill: {
      startY: 0,
      endY: getGroundY(canvas, 0.1),
      stops: [
        {offset: 0.55, color, opacity: 0.55},
        {offset: 1, color, opacity: 0.08},
      ],
    },
  };
}

/**
 * Translucent bands of growing height on one lower edge. Their overlap fades
 * upward along the curve, which a linear gradient cannot do.
 */
function createCurtain(
  canvas: Canvas,
  curtain: (typeof CURTAINS)[number],
  random: Random,
): Shape[] {
  const phase = pickNumber(0, 2 * Math.PI, random);
  const tilt = pickNumber(-0.36, 0.36, random);
  const heightWave = createWave(random);
  const rayWave = createWave(random);
  const edge = sampleOutline(canvas, position => {
    const sway =
      0.1 * Math.sin(6.5 * position + phase) +
      0.025 * Math.sin(15 * position - phase);
    return (
      canvas.horizonY * (curtain.baseline + tilt * (position - 0.5) + sway)
    );
  });
  const rays = edge.map(point => {
    const position = point.x / canvas.width;
    const scale =
      0.8 +
      0.45 * heightWave(position) +
      0.2 * canvas.density * rayWave(9 * position);
    return {...point, height: canvas.horizonY * curtain.height * scale};
  });
  const bandCount = Math.round(curtain.maxBandCount * canvas.density);
  return Array.from({length: bandCount}, (_, index) => {
    const fraction = ((index + 1) / bandCount) ** 1.5;
    const top = rays.map(({x, y, height}) => ({
      x,
      y: y - height * (0.05 + fraction),
    }));
    const bottom = rays.map(({x, y, height}) => ({
      x,
      y: y + 0.12 * height * fraction ** 2,
    }));
    return {
      path: createPolygonPath([...top, ...bottom.reverse()]),
      fill: canvas.palette.aurora,
      opacity: (curtain.brightness * (1.4 - fraction)) / bandCount,
    };
  });
}

export function createAuroraSky(canvas: Canvas, random: Random): Shape[] {
  return [
    createNightShade(canvas),
    ...CURTAINS.flatMap(curtain => createCurtain(canvas, curtain, random)),
  ];
}

export function createAuroraScene(canvas: Canvas, random: Random): Shape[] {
  return [
    ...PEAK_LAYERS.map(layer =>
      createRidge(canvas, layer, createPeakWave(random)),
    ),
    createRidge(canvas, FOREGROUND_LAYER, createWave(random)),
  ];
}
