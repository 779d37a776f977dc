import {createRandom, pickItem} from '@sotto/domain/random';

import {artworkPalettes} from '../../../../theme';
import {createAuroraScene, createAuroraSky} from '../scenes/aurora';
import {createDuneScene} from '../scenes/dunes';
import {createLakeScene} from '../scenes/lake';
import {createPineScene} from '../scenes/pines';
import {createRidgeScene} from '../scenes/ridges';
import {createScrim, dimPalette} from './scrim';
import {createDisc, createSky, createStars} from './sky';
import {
  ARTWORK_SCENES,
  type ArtworkDetail,
  type ArtworkScene,
  type ArtworkScrim,
  type ArtworkSource,
  type Canvas,
  type Disc,
  type SceneFactory,
  type Shape,
} from './types';

const CANVAS_WIDTH = 400;
const HORIZON_FRACTION = 0.52;
const HERO_HORIZON_FRACTION = 0.4;
/** A brighter star beside a word reads as punctuation. */
const MAX_STAR_OPACITY_UNDER_TEXT = 0.35;

const DENSITIES: Record<ArtworkDetail, number> = {
  thumbnail: 0.25,
  cover: 0.65,
  full: 1,
};

const SCENE_FACTORIES: Record<ArtworkScene, SceneFactory> = {
  ridges: createRidgeScene,
  lake: createLakeScene,
  pines: createPineScene,
  dunes: createDuneScene,
  aurora: createAuroraScene,
};

export interface LandscapeOptions extends ArtworkSource {
  detail: ArtworkDetail;
  aspectRatio: number;
  scrim?: ArtworkScrim;
}

interface Landscape {
  scene: ArtworkScene;
  canvas: Canvas;
  backgroundShapes: Shape[];
  disc: Disc | null;
  foregroundShapes: Shape[];
}

function createCanvas({
  modality,
  detail,
  aspectRatio,
  scrim,
}: LandscapeOptions): Canvas {
  const height = Math.round(CANVAS_WIDTH / aspectRatio);
  const palette = artworkPalettes[modality];
  return {
    width: CANVAS_WIDTH,
    height,
    horizonY:
      height * (scrim === 'hero' ? HERO_HORIZON_FRACTION : HORIZON_FRACTION),
    unit: Math.min(
      Math.sqrt(CANVAS_WIDTH * height),
      1.2 * Math.min(CANVAS_WIDTH, height),
    ),
    density: DENSITIES[detail],
    palette: scrim === 'full' ? dimPalette(palette) : palette,
  };
}

/** Each part has its own random sequence, so one seed gives the same terrain at every `detail`. */
export function createLandscape(options: LandscapeOptions): Landscape {
  const {seed, scrim, showDisc = scrim !== 'full'} = options;
  const scene =
    options.scene ?? pickItem(ARTWORK_SCENES, createRandom(`${seed}/scene`));
  const canvas = createCanvas(options);
  const disc = showDisc
    ? createDisc(canvas, createRandom(`${seed}/disc`))
    : null;
  const aurora =
    scene === 'aurora'
      ? createAuroraSky(canvas, createRandom(`${seed}/aurora`))
      : [];
  const stars = createStars(
    canvas,
    createRandom(`${seed}/stars`),
    scrim ? MAX_STAR_OPACITY_UNDER_TEXT : 1,
  );
  const ground = SCENE_FACTORIES[scene](
    canvas,
    createRandom(`${seed}/ground`),
    disc,
  );
  return {
    scene,
    canvas,
    backgroundShapes: [createSky(canvas), ...aurora, ...stars],
    disc,
    foregroundShapes: scrim ? [...ground, createScrim(canvas, scrim)] : ground,
  };
}
