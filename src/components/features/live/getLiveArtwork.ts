import type {LiveOccurrence} from '@sotto/domain/live';

import type {ArtworkSource} from '../../ui';

/** A live session takes its palette from the time of day: teal daybreak or midnight blue. */
export function getLiveArtwork({slot, event}: LiveOccurrence): ArtworkSource {
  return {
    modality: slot === 'morning' ? 'meditation' : 'hypnosis',
    seed: event.title,
    scene: 'ridges',
  };
}
