import type {SoundPlayer} from '../soundPlayer';

export function createNativeSoundPlayer(): SoundPlayer {
  return {};
}
