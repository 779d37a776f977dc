import type {SoundPlayer} from '../../../src/device/soundPlayer';

export function createPreviewSoundPlayer(): SoundPlayer {
  return {};
}
