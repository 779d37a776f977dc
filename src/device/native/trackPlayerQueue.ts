import {createNanoEvents} from 'nanoevents';
import {Platform} from 'react-native';
import TrackPlayer from 'react-native-track-player';

import type {VoiceEvents} from '../voicePlayer';

export const voiceEvents = createNanoEvents<VoiceEvents>();

let isSetUp = false;
let queuedCommandCount = 0;
let lastCommand = Promise.resolve();

// Android refuses setup in the background, where a widget update can start the app.
async function ensureSetup(): Promise<void> {
  if (!isSetUp) {
    await TrackPlayer.setupPlayer({
      // Android needs this for mixing. On iOS it would resume after the user's own pause.
      autoHandleInterruptions: Platform.OS === 'android',
    });
    isSetUp = true;
  }
}

/** Runs commands one at a time: on Android, `reset` removes a track that is loaded within 300 ms. */
export function enqueueCommand(
  runCommand: () => Promise<unknown>,
): Promise<void> {
  queuedCommandCount += 1;
  lastCommand = lastCommand
    .then(async () => {
      queuedCommandCount -= 1;
      await ensureSetup();
      await runCommand();
    })
    .catch(() => voiceEvents.emit('failed'));
  return lastCommand;
}

export function hasQueuedCommands(): boolean {
  return queuedCommandCount > 0;
}
