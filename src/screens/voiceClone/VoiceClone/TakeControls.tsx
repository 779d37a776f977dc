import {PROMPT_DURATION_SEC} from '@sotto/domain/voiceClone';
import {type ReactElement, useState} from 'react';

import {
  AppText,
  Button,
  type ButtonAction,
  ErrorNotice,
} from '../../../components/ui';
import {useRecording} from '../../../hooks/recording/useRecording';
import {MicrophoneDenied} from './MicrophoneDenied';
import {RecordedTake} from './RecordedTake';
import {RecordingMeter} from './RecordingMeter';

/** Nobody reads a prompt faster, and a refused take would use up one of the day's submissions. */
const MIN_TAKE_DURATION_SEC = 5;
const TOO_SHORT_MESSAGE =
  'That was too short. Read to the end, then tap Done reading.';

export interface TakeControlsProps {
  takeUri: string | null;
  /** Shown until there is a take. */
  hint: string;
  nextAction: ButtonAction;
  onRecorded: (recordingPath: string) => Promise<void>;
}

export function TakeControls({
  takeUri,
  hint,
  nextAction,
  onRecorded,
}: TakeControlsProps): ReactElement {
  const [isTooShort, setIsTooShort] = useState(false);
  const recording = useRecording({
    maxDurationSec: PROMPT_DURATION_SEC,
    async onRecorded({path, durationSec}) {
      if (durationSec < MIN_TAKE_DURATION_SEC) {
        setIsTooShort(true);
      } else {
        await onRecorded(path);
      }
    },
  });

  function startTake(): void {
    setIsTooShort(false);
    recording.startRecording();
  }

  if (recording.permissionStatus === 'denied') {
    return <MicrophoneDenied />;
  }
  if (recording.status !== 'idle') {
    return (
      <>
        <RecordingMeter {...recording} />
        <Button
          label="Done reading"
          icon="check"
          isLoading={recording.status !== 'recording'}
          onPress={recording.stopRecording}
        />
      </>
    );
  }
  const errorMessage = isTooShort ? TOO_SHORT_MESSAGE : recording.errorMessage;
  const errorNotice = errorMessage ? (
    <ErrorNotice message={errorMessage} />
  ) : null;
  if (takeUri) {
    return (
      <>
        {errorNotice}
        <RecordedTake uri={takeUri} onRetake={startTake} />
        <Button {...nextAction} />
      </>
    );
  }
  return (
    <>
      {errorNotice ?? (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
      <Button label="Start recording" icon="mic" onPress={startTake} />
    </>
  );
}
