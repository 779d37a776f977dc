import type {LiveSlot} from '@sotto/domain/live';

import type {ArtworkSource} from '../../ui';

/** A live session takes its palette from the time of day: teal daybreak or midnight blue. */
export function getLiveArtwork(slot: LiveSlot, title: string): ArtworkSource {
  return {
    modality: slot === 'morning' ? 'meditation' : 'hypnosis',
    seed: title,
    scene: 'ridges',
  };
}
