import TrackPlayer, {Event} from 'react-native-track-player';

import {
  enqueueCommand,
  hasQueuedCommands,
  voiceEvents,
} from './trackPlayerQueue';

// An event's own value can be older than a queued `play` command, so the player is asked again.
async function reportPause(): Promise<void> {
  const isPlaying = await TrackPlayer.getPlayWhenReady();
  if (!isPlaying && !hasQueuedCommands()) {
    voiceEvents.emit('paused');
  }
}

/** Every phone entry passes this to `TrackPlayer.registerPlaybackService`. */
export async function playbackService(): Promise<void> {
  const {addEventListener} = TrackPlayer;
  addEventListener(Event.PlaybackProgressUpdated, ({position}) =>
    voiceEvents.emit('progress', position),
  );
  addEventListener(Event.PlaybackQueueEnded, () => voiceEvents.emit('ended'));
  addEventListener(Event.PlaybackError, () => voiceEvents.emit('failed'));
  addEventListener(Event.PlaybackPlayWhenReadyChanged, () =>
    enqueueCommand(reportPause),
  );
  addEventListener(Event.RemoteDuck, ({paused, permanent}) => {
    if (!permanent) {
      voiceEvents.emit(paused ? 'interruptionBegan' : 'interruptionEnded');
    }
  });
  addEventListener(Event.RemotePlay, () => voiceEvents.emit('remotePlay'));
  addEventListener(Event.RemotePause, () => voiceEvents.emit('remotePause'));
  addEventListener(Event.RemoteSeek, ({position}) =>
    voiceEvents.emit('remoteSeek', position),
  );
  addEventListener(Event.RemoteJumpForward, ({interval}) =>
    voiceEvents.emit('remoteSkip', interval),
  );
  addEventListener(Event.RemoteJumpBackward, ({interval}) =>
    voiceEvents.emit('remoteSkip', -interval),
  );
}
