import {MODALITIES} from '@sotto/domain/scripts';
import fc from 'fast-check';

import {createLandscape, type LandscapeOptions} from './createLandscape';
import {ARTWORK_SCENES} from './types';

const PROPERTY_SETTINGS = {seed: 1, numRuns: 40};
const COVER: LandscapeOptions = {
  modality: 'meditation',
  seed: 'session-1',
  detail: 'cover',
  aspectRatio: 1,
};

const optionsArbitrary: fc.Arbitrary<LandscapeOptions> = fc.record({
  modality: fc.constantFrom(...MODALITIES),
  seed: fc.string(),
  scene: fc.constantFrom(...ARTWORK_SCENES),
  detail: fc.constantFrom('thumbnail', 'cover', 'full'),
  scrim: fc.constantFrom(undefined, 'bottom', 'hero', 'full'),
  aspectRatio: fc.double({min: 0.05, max: 8, noNaN: true}),
  showDisc: fc.constant(true),
});

function getPathData(options: LandscapeOptions) {
  return createLandscape(options)
    .foregroundShapes.map(shape => shape.path)
    .join('');
}

test('one seed always gives the same landscape', () => {
  expect(createLandscape(COVER)).toEqual(createLandscape(COVER));
});

test.each(ARTWORK_SCENES)('two seeds give different %s', scene => {
  expect(getPathData({...COVER, scene, seed: 'a'})).not.toBe(
    getPathData({...COVER, scene, seed: 'b'}),
  );
});

test('consecutive ids reach every scene', () => {
  const scenes = Array.from(
    {length: 30},
    (_, index) => createLandscape({...COVER, seed: `session-${index}`}).scene,
  );

  expect(new Set(scenes)).toEqual(new Set(ARTWORK_SCENES));
});

test('every coordinate and colour is finite at any aspect ratio', () => {
  fc.assert(
    fc.property(optionsArbitrary, options => {
      // JSON.stringify writes a numeric NaN or Infinity as null.
      expect(JSON.stringify(createLandscape(options))).not.toMatch(
        /NaN|Infinity|null/,
      );
    }),
    PROPERTY_SETTINGS,
  );
});

test('the disc lies wholly in the sky at any aspect ratio', () => {
  fc.assert(
    fc.property(optionsArbitrary, options => {
      const {canvas, disc} = createLandscape(options);
      const clearance =
        disc &&
        Math.min(
          disc.x,
          canvas.width - disc.x,
          disc.y,
          canvas.horizonY - disc.y,
        ) - disc.radius;

      expect(clearance).toBeGreaterThan(0);
    }),
    PROPERTY_SETTINGS,
  );
});

test('the full scrim hides the disc by default', () => {
  expect(createLandscape({...COVER, scrim: 'full'}).disc).toBeNull();
});

test('a ridge thumbnail has under a third of the path data of a full picture', () => {
  const thumbnailData = getPathData({
    ...COVER,
    scene: 'ridges',
    detail: 'thumbnail',
  });
  const fullData = getPathData({...COVER, scene: 'ridges', detail: 'full'});

  expect(thumbnailData.length).toBeLessThan(fullData.length / 3);
});
