import type {SoundPlayer} from '../../src/device/soundPlayer';

interface FakeSound {
  uri: string;
  gain: number;
  positionSec: number;
  /** Imitates the sound reaching its end. */
  emitEnded(): void;
}

interface FakeSoundPlayer extends SoundPlayer {
  /** In the order in which they started. */
  playingSounds: FakeSound[];
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const player: FakeSoundPlayer = {
    playingSounds: [],
    async loadSound(uri) {
      const sound: FakeSound = {uri, gain: 1, positionSec: 0, emitEnded() {}};
      return {
        play(onEnded) {
          sound.emitEnded = onEnded;
          player.playingSounds.push(sound);
        },
        seekTo: positionSec => Object.assign(sound, {positionSec}),
        setGain: gain => Object.assign(sound, {gain}),
        getPositionSec: async () => sound.positionSec,
        release() {
          player.playingSounds = player.playingSounds.filter(
            playingSound => playingSound !== sound,
          );
        },
      };
    },
  };
  return player;
}
