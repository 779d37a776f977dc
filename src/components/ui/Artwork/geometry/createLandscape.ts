import {createRandom, pickItem} from '@sotto/domain/random';

import {artworkPalettes, type ArtworkPalette} from '../../../../theme';
import {createAuroraScene, createAuroraSky} from '../scenes/aurora';
import {createDuneScene} from '../scenes/dunes';
import {createLakeScene} from '../scenes/lake';
import {createPineScene} from '../scenes/pines';
import {createRidgeScene} from '../scenes/ridges';
import {createDisc, createSky, createStars} from './sky';
import {
  ARTWORK_SCENES,
  type ArtworkDetail,
  type ArtworkScene,
  type ArtworkSource,
  type Canvas,
  type Disc,
  type SceneFactory,
  type Shape,
} from './types';

const CANVAS_WIDTH = 400;
const PORTRAIT_SCREEN_MAX_ASPECT_RATIO = 0.6;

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

interface Landscape {
  scene: ArtworkScene;
  canvas: Canvas;
  skyShapes: Shape[];
  disc: Disc | null;
  groundShapes: Shape[];
}

function createCanvas(
  palette: ArtworkPalette,
  detail: ArtworkDetail,
  aspectRatio: number,
): Canvas {
  const height = Math.round(CANVAS_WIDTH / aspectRatio);
  const horizonFraction =
    aspectRatio < PORTRAIT_SCREEN_MAX_ASPECT_RATIO ? 0.4 : 0.52;
  return {
    width: CANVAS_WIDTH,
    height,
    horizonY: height * horizonFraction,
    unit: Math.min(Math.sqrt(CANVAS_WIDTH * height), 1.2 * height),
    density: DENSITIES[detail],
    palette,
  };
}

/** Each part has its own random sequence, so one seed is the same place at every `detail`. */
export function createLandscape(
  source: ArtworkSource,
  detail: ArtworkDetail,
  aspectRatio: number,
): Landscape {
  const {modality, seed, showDisc = true} = source;
  const scene =
    source.scene ?? pickItem(ARTWORK_SCENES, createRandom(`${seed}/scene`));
  const canvas = createCanvas(artworkPalettes[modality], detail, aspectRatio);
  const disc = showDisc
    ? createDisc(canvas, createRandom(`${seed}/disc`))
    : null;
  const stars = createStars(canvas, createRandom(`${seed}/stars`));
  const aurora =
    scene === 'aurora'
      ? createAuroraSky(canvas, createRandom(`${seed}/aurora`))
      : [];
  const groundShapes = SCENE_FACTORIES[scene](
    canvas,
    createRandom(`${seed}/ground`),
    disc,
  );
  return {
    scene,
    canvas,
    skyShapes: [createSky(canvas), ...aurora, ...stars],
    disc,
    groundShapes,
  };
}
