import type {ArtworkSource} from '../../components/ui';

export const SIGN_IN_ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'sign-in',
  scene: 'lake',
  showDisc: false,
};
