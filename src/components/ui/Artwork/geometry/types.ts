import type {Random} from '@sotto/domain/random';
import type {Modality} from '@sotto/domain/scripts';

import type {ArtworkPalette} from '../../../../theme';

export const ARTWORK_SCENES = [
  'ridges',
  'lake',
  'pines',
  'dunes',
  'aurora',
] as const;
export type ArtworkScene = (typeof ARTWORK_SCENES)[number];

export type ArtworkDetail = 'thumbnail' | 'cover' | 'full';

/**
 * Where text is legible: `bottom` in a cover's caption, `hero` on the lower
 * half of a screen under a bright sky, and `full` anywhere.
 */
export type ArtworkScrim = 'bottom' | 'hero' | 'full';

export interface ArtworkSource {
  modality: Modality;
  /** Usually the item's id. */
  seed: string;
  /** Chosen by `seed` when omitted. */
  scene?: ArtworkScene;
  /** Defaults to true, except under the `full` scrim, where text may cross it. */
  showDisc?: boolean;
}

/** In viewBox units, with y growing downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Disc extends Point {
  radius: number;
}

export interface Canvas {
  width: number;
  height: number;
  horizonY: number;
  /** The length that feature sizes are fractions of, so that they keep their proportions. */
  unit: number;
  /** From 0 to 1; scales the number of points and small features. */
  density: number;
  palette: ArtworkPalette;
}

export interface VerticalGradient {
  startY: number;
  endY: number;
  stops: {offset: number; color: string; opacity?: number}[];
}

export interface Shape {
  /** SVG path data. */
  path: string;
  fill: string | VerticalGradient;
  opacity?: number;
}

/** Returns the shapes in front of the sky and the disc, back to front. */
export type SceneFactory = (
  canvas: Canvas,
  random: Random,
  disc: Disc | null,
) => Shape[];
