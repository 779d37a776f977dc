import {getTerrainColor, mixColors} from './color';
import {createAreaPath} from './paths';
import type {Canvas, Point, Shape} from './types';

const DISTANT_PROXIMITY_LIMIT = 0.4;

/** The y that lies `fraction` of the way from the horizon to the bottom edge. */
export function getGroundY(canvas: Canvas, fraction: number): number {
  return canvas.horizonY + (canvas.height - canvas.horizonY) * fraction;
}

/** Terrain under `outline` that fades from its crest into mist. */
export function createTerrain(
  canvas: Canvas,
  outline: Point[],
  proximity: number,
): Shape {
  const {palette, height} = canvas;
  const crestColor = getTerrainColor(palette, proximity);
  const mistColor = mixColors(
    palette.horizon,
    palette.skyMiddle,
    0.7 * proximity,
  );
  const crestY = Math.min(...outline.map(point => point.y));
  // Distant terrain ends behind nearer terrain, or it would show as a pale fringe at rounded corners.
  const baseY =
    proximity < DISTANT_PROXIMITY_LIMIT ? getGroundY(canvas, 0.76) : height;
  return {
    path: createAreaPath(outline, baseY),
    fill: {
      startY: crestY,
      endY: crestY + 0.22 * height,
      stops: [
        {offset: 0.1, color: crestColor},
        {
          offset: 1,
          color: mixColors(crestColor, mistColor, 0.6 * (1 - proximity)),
        },
      ],
    },
  };
}
