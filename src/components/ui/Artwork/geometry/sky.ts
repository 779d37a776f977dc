import {pickNumber, type Random} from '@sotto/domain/random';

import {mixColors} from './color';
import {createBandPath, createEllipsePath} from './paths';
import {getGroundY} from './terrain';
import type {Canvas, Disc, Shape} from './types';

const STAR_CLASSES = [
  {maxCount: 44, radius: 0.6, opacity: 0.35},
  {maxCount: 18, radius: 0.75, opacity: 0.55},
  {maxCount: 6, radius: 1.05, opacity: 0.85},
];

export function createSky(canvas: Canvas): Shape {
  const {palette, horizonY} = canvas;
  return {
    path: createBandPath(canvas, 0, getGroundY(canvas, 0.6)),
    fill: {
      startY: 0,
      endY: horizonY,
      stops: [
        {offset: 0, color: palette.skyTop},
        {offset: 0.56, color: palette.skyMiddle},
        // Eases into the horizon; a straight ramp shows a band at the middle stop.
        {
          offset: 0.66,
          color: mixColors(palette.skyMiddle, palette.horizon, 0.13),
        },
        {
          offset: 0.78,
          color: mixColors(palette.skyMiddle, palette.horizon, 0.4),
        },
        {offset: 1, color: palette.horizon},
      ],
    },
  };
}

/** One path for each brightness class, to keep the number of native views low. */
export function createStars(
  canvas: Canvas,
  random: Random,
  maxOpacity: number,
): Shape[] {
  return STAR_CLASSES.map(({maxCount, radius, opacity}) => {
    // A smaller picture needs relatively larger stars for them to show.
    const scaledRadius =
      (radius / canvas.density) * Math.min(canvas.unit / canvas.width, 1);
    const paths = Array.from(
      {length: Math.round(maxCount * canvas.density ** 2)},
      () => {
        const center = {
          x: random() * canvas.width,
          y: random() ** 1.5 * 0.66 * canvas.horizonY,
        };
        return createEllipsePath(center, scaledRadius, scaledRadius);
      },
    );
    return {
      path: paths.join(''),
      fill: canvas.palette.disc,
      opacity: Math.min(opacity, maxOpacity),
    };
  }).filter(shape => shape.path !== '');
}

/** The disc stays below a cover's overline and a screen's header. */
export function createDisc(canvas: Canvas, random: Random): Disc {
  return {
    x: canvas.width * pickNumber(0.26, 0.72, random),
    y: canvas.horizonY * pickNumber(0.5, 0.62, random),
    radius:
      Math.min(canvas.width, canvas.height) * pickNumber(0.06, 0.08, random),
  };
}
