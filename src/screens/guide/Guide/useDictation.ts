import {MAX_SPEECH_DURATION_SEC} from '@sotto/domain/guide';
import {useCallback, useState} from 'react';

import type {TranscriberStatus} from '../../../device/transcriber';
import {
  type Recording,
  useRecording,
} from '../../../hooks/recording/useRecording';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {useForegroundEffect} from '../../../hooks/useForegroundEffect';
import {transcribeRecording} from '../../../services/guide/transcribeRecording';

const UNAVAILABLE_MESSAGES = {
  microphone: 'The microphone is off for Sotto, so type your message instead.',
  denied: 'Speech recognition is off for Sotto, so type your message instead.',
  unsupported:
    'This phone can’t turn speech into text on its own, so type your message instead.',
};

interface Dictation extends Recording {
  /** True when the system settings can remove the cause of `errorMessage`. */
  needsSettings: boolean;
}

export function useDictation(
  onTranscript: (transcript: string) => void,
): Dictation {
  const services = useDeviceServices();
  const {transcriber} = services;
  const [transcriberStatus, setTranscriberStatus] =
    useState<TranscriberStatus>('available');
  const [hasAttempted, setHasAttempted] = useState(false);
  const recording = useRecording({
    maxDurationSec: MAX_SPEECH_DURATION_SEC,
    onRecorded: async ({path}) =>
      onTranscript(await transcribeRecording(services, path)),
  });

  useForegroundEffect(
    useCallback(
      async () => setTranscriberStatus(await transcriber.getStatus()),
      [transcriber],
    ),
  );

  const microphoneReason =
    recording.permissionStatus === 'denied' ? 'microphone' : null;
  const unavailableReason =
    transcriberStatus === 'available' ? microphoneReason : transcriberStatus;
  return {
    ...recording,
    errorMessage:
      hasAttempted && unavailableReason !== null
        ? UNAVAILABLE_MESSAGES[unavailableReason]
        : recording.errorMessage,
    needsSettings:
      unavailableReason === 'microphone' || unavailableReason === 'denied',
    startRecording() {
      setHasAttempted(true);
      if (transcriberStatus === 'available') {
        recording.startRecording();
      }
    },
    clearError() {
      setHasAttempted(false);
      recording.clearError();
    },
  };
}
