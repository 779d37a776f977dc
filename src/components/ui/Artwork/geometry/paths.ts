import type {Canvas, Point} from './types';

export function formatPoint({x, y}: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** The area between `outline`, which runs left to right, and the line y = `baseY`. */
export function createAreaPath(outline: Point[], baseY: number): string {
  const startX = outline[0].x;
  const endX = outline[outline.length - 1].x;
  return createPolygonPath([
    ...outline,
    {x: endX, y: baseY},
    {x: startX, y: baseY},
  ]);
}

/** The full width of `canvas`, from `topY` to `bottomY`. */
export function createBandPath(
  canvas: Canvas,
  topY: number,
  bottomY: number,
): string {
  return createAreaPath(
    [
      {x: 0, y: topY},
      {x: canvas.width, y: topY},
    ],
    bottomY,
  );
}

export function createEllipsePath(
  center: Point,
  radiusX: number,
  radiusY: number,
): string {
  const start = formatPoint({x: center.x - radiusX, y: center.y});
  const arc = `a${radiusX.toFixed(2)} ${radiusY.toFixed(2)} 0 1 0`;
  const diameter = (2 * radiusX).toFixed(2);
  return `M${start}${arc} ${diameter} 0${arc} -${diameter} 0Z`;
}
