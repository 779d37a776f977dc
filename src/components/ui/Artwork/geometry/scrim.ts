import {artworkScrimColor, type ArtworkPalette} from '../../../../theme';
import {mixColors} from './color';
import {createBandPath} from './paths';
import type {ArtworkScrim, Canvas, Shape} from './types';

const SCRIM_STOPS: Record<ArtworkScrim, {offset: number; opacity: number}[]> = {
  bottom: [
    {offset: 0, opacity: 0.45},
    {offset: 0.13, opacity: 0.3},
    {offset: 0.24, opacity: 0},
    {offset: 0.47, opacity: 0},
    {offset: 0.59, opacity: 0.58},
    {offset: 1, opacity: 0.8},
  ],
  hero: [
    {offset: 0, opacity: 0.4},
    {offset: 0.2, opacity: 0},
    {offset: 0.36, opacity: 0},
    {offset: 0.47, opacity: 0.62},
    {offset: 1, opacity: 0.88},
  ],
  full: [
    {offset: 0.5, opacity: 0},
    {offset: 1, opacity: 0.6},
  ],
};

export function createScrim(canvas: Canvas, scrim: ArtworkScrim): Shape {
  const {palette, height} = canvas;
  // A neutral scrim would turn the pale horizon grey, so it starts as the palette's own shade.
  const stops = SCRIM_STOPS[scrim].map(stop => ({
    ...stop,
    color: mixColors(palette.shade, artworkScrimColor, stop.offset ** 2),
  }));
  return {
    path: createBandPath(canvas, 0, height),
    fill: {startY: 0, endY: height, stops},
  };
}

/** Dark enough for text anywhere. An overlay that dark would flatten the terrain and hide the stars. */
export function dimPalette(palette: ArtworkPalette): ArtworkPalette {
  return {
    ...palette,
    skyTop: mixColors(palette.skyTop, artworkScrimColor, 0.25),
    skyMiddle: mixColors(palette.skyMiddle, palette.shade, 0.6),
    horizon: palette.dimHorizon,
    ground: mixColors(palette.ground, artworkScrimColor, 0.5),
    aurora: mixColors(palette.aurora, palette.skyTop, 0.54),
  };
}
