import {createNanoEvents, type Emitter} from 'nanoevents';

import type {
  AudioSessionOptions,
  VoiceEvents,
  VoicePlayer,
  VoiceTrack,
} from '../../src/device/voicePlayer';

interface FakeVoicePlayer extends VoicePlayer {
  /** A test emits what the system would. */
  events: Emitter<VoiceEvents>;
  /** Null until the playback category is set. A test clears it to imitate a recording. */
  sessionOptions: AudioSessionOptions | null;
  /** What the lock screen shows. */
  track: VoiceTrack | null;
  isPlaying: boolean;
  positionSec: number;
  gain: number;
}

export function createFakeVoicePlayer(): FakeVoicePlayer {
  const events = createNanoEvents<VoiceEvents>();
  const player: FakeVoicePlayer = {
    events,
    sessionOptions: null,
    track: null,
    isPlaying: false,
    positionSec: 0,
    gain: 1,
    async configureSession(sessionOptions) {
      player.sessionOptions = sessionOptions;
    },
    loadTrack: track => Object.assign(player, {track, positionSec: 0}),
    unloadTrack: () => Object.assign(player, {track: null, isPlaying: false}),
    play: () => Object.assign(player, {isPlaying: true}),
    pause: () => Object.assign(player, {isPlaying: false}),
    seekTo: positionSec => Object.assign(player, {positionSec}),
    setGain: gain => Object.assign(player, {gain}),
    on: (name, listener) => events.on(name, listener),
  };
  return player;
}
