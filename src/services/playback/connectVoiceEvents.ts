import {AppError} from '@sotto/domain/errors';

import type {DeviceServices} from '../../device/DeviceServices';
import type {Unsubscribe} from '../../device/subscription';
import type {PlaybackController} from './PlaybackController';
import {isTrackLoaded} from './playbackState';

// iOS can report the pause that an interruption causes before the interruption itself.
const INTERRUPTION_WINDOW_MS = 1000;

/** Passes the system's events and the lock screen's commands to `controller`. */
export function connectVoiceEvents(
  {voicePlayer, clock}: DeviceServices,
  controller: PlaybackController,
): Unsubscribe {
  /** Null unless the system, and not the user, caused the current pause. */
  let systemPause: {timeMs: number; isInterruption: boolean} | null = null;

  function handleSystemPause(): void {
    if (controller.state.current.status === 'playing') {
      controller.handlePaused();
      systemPause = {timeMs: clock.getNow(), isInterruption: false};
    }
  }

  const subscriptions = [
    controller.state.subscribe(() => {
      if (controller.state.current.status !== 'paused') {
        systemPause = null;
      }
    }),
    voicePlayer.on('paused', handleSystemPause),
    voicePlayer.on('interruptionBegan', () => {
      handleSystemPause();
      if (systemPause) {
        systemPause.isInterruption =
          clock.getNow() - systemPause.timeMs < INTERRUPTION_WINDOW_MS;
      }
    }),
    voicePlayer.on('interruptionEnded', () => {
      if (systemPause?.isInterruption) {
        controller.play();
      }
    }),
    voicePlayer.on('remotePause', () => {
      systemPause = null;
      controller.pause();
    }),
    voicePlayer.on('remotePlay', () => controller.play()),
    voicePlayer.on('remoteSeek', positionSec => controller.seekTo(positionSec)),
    voicePlayer.on('remoteSkip', offsetSec => controller.skipBy(offsetSec)),
    voicePlayer.on('progress', positionSec =>
      controller.handleProgress(positionSec),
    ),
    voicePlayer.on('ended', () => controller.handleEnded()),
    voicePlayer.on('failed', () => {
      if (isTrackLoaded(controller.state.current)) {
        controller.handleFailure(
          new AppError('playback-failed', 'The voice player reported an error'),
        );
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
