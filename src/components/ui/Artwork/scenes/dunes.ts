import {pickNumber, type Random} from '@sotto/domain/random';

import {getTerrainColor, mixColors} from '../geometry/color';
import {formatPoint} from '../geometry/paths';
import {getGroundY} from '../geometry/terrain';
import type {Canvas, Disc, Point, Shape} from '../geometry/types';

/** `rise` is a fraction of `canvas.unit`. */
const LAYERS = [
  {groundFraction: 0.08, rise: 0.06, proximity: 0.08},
  {groundFraction: 0.26, rise: 0.1, proximity: 0.26},
  {groundFraction: 0.56, rise: 0.15, proximity: 0.48},
  {groundFraction: 0.92, rise: 0.17, proximity: 0.82},
];

interface Dune {
  crest: Point;
  height: number;
  proximity: number;
  /** 1 when the shaded face is on the right, -1 when it is on the left. */
  shadeDirection: number;
}

/** The silhouette and its shaded face, which an S-shaped spine divides from the lit one. */
function createDunePaths(
  canvas: Canvas,
  dune: Dune,
): {body: string; shade: string} {
  /** `run` is in canvas widths toward the shade, and `drop` in dune heights below the crest. */
  function formatOffset(run: number, drop: number): string {
    return formatPoint({
      x: dune.crest.x + run * dune.shadeDirection * canvas.width,
      y: dune.crest.y + drop * dune.height,
    });
  }

  const crest = formatOffset(0, 0);
  const shadedSlope = `M${crest}C${formatOffset(0.1, 0.05)} ${formatOffset(0.26, 1)} ${formatOffset(0.9, 1.1)}V${canvas.height}`;
  const litEdgeX = dune.crest.x - 0.9 * dune.shadeDirection * canvas.width;
  const litSlope = `H${Math.round(litEdgeX)}L${formatOffset(-0.9, 1)}C${formatOffset(-0.3, 1.1)} ${formatOffset(-0.14, -0.04)} ${crest}`;
  const spine = `L${formatOffset(0.3, 3)}C${formatOffset(0.1, 1.7)} ${formatOffset(-0.16, 1.35)} ${formatOffset(-0.01, 0.8)}C${formatOffset(0.08, 0.47)} ${formatOffset(0.07, 0.2)} ${crest}`;
  return {body: `${shadedSlope}${litSlope}Z`, shade: `${shadedSlope}${spine}Z`};
}

function createDune(canvas: Canvas, dune: Dune): Shape[] {
  const {palette} = canvas;
  const {body, shade} = createDunePaths(canvas, dune);
  const sandColor = getTerrainColor(palette, dune.proximity);
  const litColor = mixColors(
    sandColor,
    palette.horizon,
    0.42 * (1 - dune.proximity),
  );
  const shadeColor = getTerrainColor(
    palette,
    Math.min(dune.proximity + 0.3, 1),
  );
  const span = {startY: dune.crest.y, endY: dune.crest.y + 2.4 * dune.height};
  return [
    {
      path: body,
      fill: {
        ...span,
        stops: [
          {offset: 0, color: litColor},
          {offset: 0.8, color: sandColor},
        ],
      },
    },
    {
      path: shade,
      fill: {
        ...span,
        stops: [
          {offset: 0.2, color: shadeColor},
          {offset: 1, color: shadeColor, opacity: 0},
        ],
      },
    },
  ];
}

export function createDuneScene(
  canvas: Canvas,
  random: Random,
  disc: Disc | null,
): Shape[] {
  const shadeDirection = disc && disc.x > canvas.width / 2 ? -1 : 1;
  const firstSide = random() < 0.5 ? -1 : 1;
  return LAYERS.flatMap(({groundFraction, rise, proximity}, index) => {
    const side = index % 2 === 0 ? firstSide : -firstSide;
    const height = rise * canvas.unit * pickNumber(0.85, 1.15, random);
    const crest = {
      x: canvas.width * (0.5 + side * pickNumber(0.1, 0.34, random)),
      y: getGroundY(canvas, groundFraction) - height,
    };
    return createDune(canvas, {crest, height, proximity, shadeDirection});
  });
}
