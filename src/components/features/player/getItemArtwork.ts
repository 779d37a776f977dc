import type {PlayableItem} from '../../../services/playback/PlayableItem';
import type {ArtworkSource} from '../../ui';
import {getLiveArtwork} from '../live/getLiveArtwork';

/** The artwork that the item has on the screen that starts it. */
export function getItemArtwork({
  id,
  title,
  modality,
  liveSlot,
}: PlayableItem): ArtworkSource {
  return liveSlot ? getLiveArtwork(liveSlot, title) : {modality, seed: id};
}
