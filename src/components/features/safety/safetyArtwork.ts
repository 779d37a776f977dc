import type {ArtworkSource} from '../../ui';

export const SAFETY_ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'safety',
  scene: 'lake',
  showDisc: false,
};
