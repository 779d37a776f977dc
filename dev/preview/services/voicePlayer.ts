import {SECOND_MS} from '@sotto/domain/time';
import {createNanoEvents} from 'nanoevents';

import {
  PROGRESS_INTERVAL_SEC,
  type VoiceEvents,
  type VoicePlayer,
} from '../../../src/device/voicePlayer';
import {createAudioElement, playAudioElement} from './audioElement';

export function createPreviewVoicePlayer(): VoicePlayer {
  const events = createNanoEvents<VoiceEvents>();
  const audio = createAudioElement('voice');
  audio.onended = () => events.emit('ended');
  audio.onerror = () => events.emit('failed');
  setInterval(() => {
    if (!audio.paused) {
      events.emit('progress', audio.currentTime);
    }
  }, PROGRESS_INTERVAL_SEC * SECOND_MS);

  return {
    // A browser tab always mixes with other audio.
    configureSession: () => Promise.resolve(),
    loadTrack: track => audio.setAttribute('src', track.uri),
    unloadTrack() {
      audio.removeAttribute('src');
      audio.load();
    },
    play: () => playAudioElement(audio, () => events.emit('failed')),
    pause: () => audio.pause(),
    seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    setGain(gain) {
      audio.volume = gain;
    },
    on: (name, listener) => events.on(name, listener),
  };
}
