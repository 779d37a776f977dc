import type {SoundPlayer} from '../../../src/device/soundPlayer';
import {createAudioElement, playAudioElement} from './audioElement';

export function createPreviewSoundPlayer(): SoundPlayer {
  return {
    async loadSound(uri) {
      const audio = createAudioElement('sound');
      await new Promise((resolve, reject) => {
        audio.oncanplay = resolve;
        audio.onerror = reject;
        audio.src = uri;
      });
      return {
        play(onEnded) {
          audio.onended = onEnded;
          playAudioElement(audio, onEnded);
        },
        seekTo: currentTime => Object.assign(audio, {currentTime}),
        setGain: volume => Object.assign(audio, {volume}),
        getPositionSec: async () => audio.currentTime,
        release() {
          audio.pause();
          audio.remove();
        },
      };
    },
  };
}
