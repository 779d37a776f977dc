import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  type UpdateOptions,
} from 'react-native-track-player';

import {
  type AudioSessionOptions,
  PROGRESS_INTERVAL_SEC,
  SKIP_INTERVAL_SEC,
  type VoicePlayer,
} from '../voicePlayer';
import {enqueueCommand, voiceEvents} from './trackPlayerQueue';

const ARTWORK = {
  subliminal: require('../../assets/lockScreen/subliminal.jpg'),
  meditation: require('../../assets/lockScreen/meditation.jpg'),
  hypnosis: require('../../assets/lockScreen/hypnosis.jpg'),
  eft: require('../../assets/lockScreen/eft.jpg'),
};

const BASIC_CAPABILITIES = [Capability.Play, Capability.Pause];
const SEEK_CAPABILITIES = [
  Capability.SeekTo,
  Capability.JumpBackward,
  Capability.JumpForward,
];

// `updateOptions` resets every option that it is not given.
function createOptions({
  isMixing,
  isSeekable,
}: AudioSessionOptions): UpdateOptions {
  return {
    mixWithOthers: isMixing,
    capabilities: [
      ...BASIC_CAPABILITIES,
      ...(isSeekable ? SEEK_CAPABILITIES : []),
    ],
    compactCapabilities: BASIC_CAPABILITIES,
    forwardJumpInterval: SKIP_INTERVAL_SEC,
    backwardJumpInterval: SKIP_INTERVAL_SEC,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    android: {
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  };
}

export function createNativeVoicePlayer(): VoicePlayer {
  return {
    configureSession: options =>
      enqueueCommand(() => TrackPlayer.updateOptions(createOptions(options))),
    loadTrack: track =>
      enqueueCommand(() =>
        TrackPlayer.add({
          url: track.uri,
          title: track.title,
          artist: track.subtitle,
          artwork: ARTWORK[track.modality],
          duration: track.durationSec,
        }),
      ),
    unloadTrack: () =>
      enqueueCommand(async () => {
        await TrackPlayer.pause();
        await TrackPlayer.reset();
      }),
    play: () => enqueueCommand(TrackPlayer.play),
    pause: () => enqueueCommand(TrackPlayer.pause),
    seekTo: positionSec =>
      enqueueCommand(() => TrackPlayer.seekTo(positionSec)),
    setGain: gain => enqueueCommand(() => TrackPlayer.setVolume(gain)),
    on: (name, listener) => voiceEvents.on(name, listener),
  };
}
