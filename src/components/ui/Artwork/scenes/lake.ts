import {pickNumber, type Random} from '@sotto/domain/random';

import {getTerrainColor, mixColors} from '../geometry/color';
import {
  createAreaPath,
  createBandPath,
  createEllipsePath,
} from '../geometry/paths';
import {createTerrain, getGroundY} from '../geometry/terrain';
import type {Canvas, Disc, Point, Shape} from '../geometry/types';
import {createPeakWave, sampleOutline} from '../geometry/waves';

const MAX_GLINT_COUNT = 26;
const MAX_RIPPLE_COUNT = 18;

/** Heights are fractions of `canvas.unit`: at the valley's middle, and gained toward the edges. */
const SHORE_LAYERS = [
  {valleyHeight: 0.09, slopeHeight: 0.1, proximity: 0.04},
  {valleyHeight: 0.005, slopeHeight: 0.17, proximity: 0.4},
  {valleyHeight: -0.035, slopeHeight: 0.13, proximity: 0.78},
];

function getWaterY(canvas: Canvas): number {
  return getGroundY(canvas, 0.12);
}

function createWater(canvas: Canvas): Shape {
  const {palette, height} = canvas;
  return {
    path: createBandPath(canvas, getWaterY(canvas), height),
    fill: {
      startY: getWaterY(canvas),
      endY: height,
      stops: [
        {offset: 0, color: mixColors(palette.horizon, palette.skyMiddle, 0.2)},
        {offset: 0.45, color: palette.skyMiddle},
        {offset: 1, color: palette.ground},
      ],
    },
  };
}

function createReflection(
  canvas: Canvas,
  outline: Point[],
  proximity: number,
): Shape {
  const waterY = getWaterY(canvas);
  const color = getTerrainColor(canvas.palette, Math.max(proximity, 0.25));
  const mirroredOutline = outline.map(({x, y}) => ({x, y: 2 * waterY - y}));
  return {
    path: createAreaPath(mirroredOutline, waterY),
    fill: {
      startY: waterY,
      endY: waterY + 0.25 * canvas.unit,
      stops: [
        {offset: 0, color, opacity: 0.5},
        {offset: 1, color, opacity: 0.25},
      ],
    },
  };
}

/** The disc's reflection: a column of slivers that scatter toward the viewer. */
function createGlints(canvas: Canvas, disc: Disc, random: Random): Shape {
  const startY = getWaterY(canvas);
  const endY = getGroundY(canvas, 0.8);
  const glintCount = Math.round(MAX_GLINT_COUNT * canvas.density);
  const paths = Array.from({length: glintCount}, (_, index) => {
    const fraction = ((index + 1) / glintCount) ** 1.4;
    const center = {
      x: disc.x + disc.radius * fraction * pickNumber(-0.8, 0.8, random),
      y: startY + (endY - startY) * fraction,
    };
    const radiusX =
      disc.radius * (0.7 + fraction) * pickNumber(0.45, 1.15, random);
    return createEllipsePath(
      center,
      radiusX,
      (0.6 + fraction) / canvas.density,
    );
  });
  const color = canvas.palette.disc;
  return {
    path: paths.join(''),
    fill: {
      startY,
      endY,
      stops: [
        {offset: 0, color, opacity: 0.55},
        {offset: 0.4, color, opacity: 0.3},
        {offset: 1, color, opacity: 0.04},
      ],
    },
  };
}

function createRipples(canvas: Canvas, random: Random): Shape {
  const paths = Array.from(
    {length: Math.round(MAX_RIPPLE_COUNT * canvas.density)},
    () => {
      const center = {
        x: random() * canvas.width,
        y: getGroundY(canvas, pickNumber(0.15, 0.7, random)),
      };
      return createEllipsePath(
        center,
        canvas.width * pickNumber(0.05, 0.16, random),
        0.7,
      );
    },
  );
  return {path: paths.join(''), fill: canvas.palette.horizon, opacity: 0.16};
}

export function createLakeScene(
  canvas: Canvas,
  random: Random,
  disc: Disc | null,
): Shape[] {
  const waterY = getWaterY(canvas);
  // The valley opens under the disc, so that its light reaches the water.
  const valleyPosition = disc ? disc.x / canvas.width : 0.5;
  const shores = SHORE_LAYERS.flatMap(
    ({valleyHeight, slopeHeight, proximity}) => {
      const wave = createPeakWave(random);
      const outline = sampleOutline(canvas, position => {
        const slope = 1 - Math.exp(-7 * (position - valleyPosition) ** 2);
        const height = Math.max(valleyHeight + slopeHeight * slope, 0);
        return waterY - canvas.unit * height * (1 + 0.45 * wave(position));
      });
      return [
        createReflection(canvas, outline, proximity),
        {
          ...createTerrain(canvas, outline, proximity),
          path: createAreaPath(outline, waterY),
        },
      ];
    },
  );
  const glints = disc ? [createGlints(canvas, disc, random)] : [];
  return [
    createWater(canvas),
    ...shores,
    createRipples(canvas, random),
    ...glints,
  ];
}
