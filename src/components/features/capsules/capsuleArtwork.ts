import {createRandom, pickItem} from '@sotto/domain/random';
import {MODALITIES} from '@sotto/domain/scripts';

import type {ArtworkSource} from '../../ui';

export const WRITING_ARTWORK: ArtworkSource = {
  modality: 'subliminal',
  seed: 'capsule',
  scene: 'dunes',
};

export function getCapsuleArtwork(capsuleId: string): ArtworkSource {
  return {
    modality: pickItem(MODALITIES, createRandom(`palette-${capsuleId}`)),
    seed: capsuleId,
  };
}
