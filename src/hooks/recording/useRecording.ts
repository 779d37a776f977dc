import {useFocusEffect} from '@react-navigation/native';
import {AppError} from '@sotto/domain/errors';
import {useCallback, useRef, useState} from 'react';

import type {PermissionStatus} from '../../device/permissions';
import type {RecordingProgress} from '../../device/recorder';
import {addAppStateListener} from '../../services/addAppStateListener';
import {
  captureAudio,
  type RecordingEnd,
} from '../../services/recording/captureAudio';
import {getActiveRecordingPath} from '../../services/recording/recordingPaths';
import {usePlayback} from '../playback/usePlayback';
import {useAccountScope} from '../useAccountScope';
import {useAction} from '../useAction';
import {useKeepAwake} from '../useKeepAwake';
import {usePermission} from '../usePermission';

const METER_FLOOR_DB = -50;
const INITIAL_PROGRESS = {elapsedSec: 0, levelDb: METER_FLOOR_DB};

interface RecordedFile {
  /** A path of `Files`. */
  path: string;
  durationSec: number;
}

interface RecordingOptions {
  /** The recording stops by itself at this duration. */
  maxDurationSec: number;
  /**
   * Taken from the render in which the recording started. A rejection sets `errorMessage`.
   * The file is removed when this settles, so move it to keep it.
   */
  onRecorded(file: RecordedFile): Promise<void>;
}

/** `finishing` lasts until `onRecorded` settles. */
type ActiveStatus = 'starting' | 'recording' | 'finishing';

export interface Recording {
  status: 'idle' | ActiveStatus;
  elapsedSec: number;
  /** From 0 to 1, for a level meter. */
  level: number;
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  errorMessage: string | null;
  clearError(): void;
  /** Asks for the microphone if necessary, and pauses playback. */
  startRecording(): void;
  stopRecording(): void;
  cancelRecording(): void;
}

/** Leaving the screen or the app cancels the recording. */
export function useRecording({
  maxDurationSec,
  onRecorded,
}: RecordingOptions): Recording {
  const {uid, files, haptics, recorder} = useAccountScope();
  const playback = usePlayback();
  const microphone = usePermission('microphone');
  const [activeStatus, setActiveStatus] = useState<ActiveStatus>('starting');
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const requestEndRef = useRef<(end: RecordingEnd) => void>(null);

  const stopRecording = (): void => requestEndRef.current?.('stop');
  const cancelRecording = useCallback(
    () => requestEndRef.current?.('cancel'),
    [],
  );

  function handleProgress(nextProgress: RecordingProgress): void {
    setProgress(nextProgress);
    if (nextProgress.elapsedSec >= maxDurationSec) {
      stopRecording();
    }
  }

  const action = useAction(async () => {
    const endRequest = new Promise<RecordingEnd>(resolve => {
      requestEndRef.current = resolve;
    });
    setActiveStatus('starting');
    setProgress(INITIAL_PROGRESS);
    if ((await microphone.requestPermission()) !== 'granted') {
      throw new AppError(
        'microphone-denied',
        'The microphone permission is not granted',
      );
    }

    const path = getActiveRecordingPath(uid);
    playback.pauseForRecording();
    // iOS suppresses haptics once the microphone is open.
    haptics.playFeedback('tap');
    try {
      const durationSec = await captureAudio(recorder, {
        path,
        endRequest,
        onStarted() {
          setActiveStatus('recording');
          endRequest.then(() => setActiveStatus('finishing'));
        },
        onProgress: handleProgress,
      }).finally(playback.restorePlaybackCategory);
      if (durationSec !== null) {
        await onRecorded({path, durationSec});
      }
    } finally {
      await files.removePath(path);
    }
  });

  useKeepAwake(action.isPending);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = addAppStateListener('background', cancelRecording);
      return () => {
        unsubscribe();
        cancelRecording();
      };
    }, [cancelRecording]),
  );

  const {elapsedSec, levelDb} = action.isPending ? progress : INITIAL_PROGRESS;
  return {
    status: action.isPending ? activeStatus : 'idle',
    elapsedSec,
    level: Math.min(Math.max(1 - levelDb / METER_FLOOR_DB, 0), 1),
    permissionStatus: microphone.status,
    errorMessage: action.errorMessage,
    clearError: action.clearError,
    startRecording() {
      action.run();
    },
    stopRecording,
    cancelRecording,
  };
}
