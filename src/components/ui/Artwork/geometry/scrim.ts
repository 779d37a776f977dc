import {artworkScrimColor} from '../../../../theme';
import {mixColors} from './color';
import {createBandPath} from './paths';
import type {Canvas, Shape} from './types';

/** Rows of [offset from the top, opacity]. */
const SCRIM_STOPS = {
  /** For a cover's caption. */
  bottom: [
    [0.42, 0],
    [0.62, 0.5],
    [1, 0.8],
  ],
  /** Keeps the sky bright, for a screen whose text lies below the horizon. */
  hero: [
    [0, 0.2],
    [0.3, 0],
    [0.46, 0.62],
    [0.7, 0.72],
    [1, 0.9],
  ],
  /** For text anywhere. */
  full: [
    [0, 0.25],
    [0.2, 0.42],
    [0.38, 0.74],
    [0.6, 0.66],
    [1, 0.85],
  ],
};

export type ArtworkScrim = keyof typeof SCRIM_STOPS;

export function createScrim(canvas: Canvas, scrim: ArtworkScrim): Shape {
  const {palette, height} = canvas;
  // A neutral scrim would turn the pale horizon grey, so it starts as the palette's own shade.
  const stops = SCRIM_STOPS[scrim].map(([offset, opacity]) => ({
    offset,
    opacity,
    color: mixColors(palette.shade, artworkScrimColor, offset ** 2),
  }));
  return {
    path: createBandPath(canvas, 0, height),
    fill: {startY: 0, endY: height, stops},
  };
}
