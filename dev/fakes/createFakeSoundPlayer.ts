import type {SoundPlayer} from '../../src/device/soundPlayer';

export function createFakeSoundPlayer(): SoundPlayer {
  return {};
}
