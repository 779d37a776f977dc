import NativeSound from 'react-native-sound';

import type {Sound, SoundPlayer} from '../soundPlayer';

function wrapSound(sound: NativeSound): Sound {
  return {
    play: onEnded => sound.play(onEnded),
    seekTo: positionSec => sound.setCurrentTime(positionSec),
    setGain: gain => sound.setVolume(gain),
    getPositionSec: () => new Promise(resolve => sound.getCurrentTime(resolve)),
    release: () => sound.release(),
  };
}

/** Never call `NativeSound.setCategory`: the voice player owns the audio session. */
export function createNativeSoundPlayer(): SoundPlayer {
  return {
    loadSound: uri =>
      new Promise((resolve, reject) => {
        const sound: NativeSound = new NativeSound(uri, '', error =>
          error ? reject(error) : resolve(wrapSound(sound)),
        );
      }),
  };
}
