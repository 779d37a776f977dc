import {getWeek} from '@sotto/content/program';

import type {ArtworkSource} from '../../ui';

export const PROGRAM_ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'program',
  scene: 'ridges',
};
export const SUMMARY_ARTWORK: ArtworkSource = {
  modality: 'eft',
  seed: 'summary',
  scene: 'lake',
};
export const EVENING_ARTWORK: ArtworkSource = {
  modality: 'hypnosis',
  seed: 'evening',
  scene: 'lake',
};

/** The days of a week share the palette of its session. */
export function getDayArtwork(dayNumber: number): ArtworkSource {
  return {
    modality: getWeek(dayNumber).format.modality,
    seed: `day-${dayNumber}`,
  };
}
