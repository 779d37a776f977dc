import {SubmitButton} from '../../../components/features/account/SubmitButton';
import {ReconnectButton} from '../../../components/features/app/ReconnectButton';
import type {AppError} from '@sotto/domain/errors';
import type {CloneFailure} from '@sotto/domain/voiceClone';
import type {ReactElement} from 'react';

import {StatusHero} from '../../../components/features/app/StatusHero';
import {Button, Icon} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {sizes} from '../../../theme';
import {CloneScreen} from './CloneScreen';
import {describeFailure} from './describeFailure';
import {DiscardTakesButton} from './DiscardTakesButton';
import {TakeList} from './TakeList';
import type {Takes} from './useTakes';

const INTRODUCTION = {
  title: 'Ready to send',
  message: 'Listen back, or tap one to redo it.',
};

interface ReviewStepProps {
  takes: Takes;
  onSelectPrompt: (promptIndex: number) => void;
}

function getUploadFailure(error: AppError | null): CloneFailure | null {
  return error?.code === 'recording-too-large'
    ? {reason: 'too-long', promptIndex: error.details.lineIndex ?? null}
    : null;
}

export function ReviewStep({
  takes,
  onSelectPrompt,
}: ReviewStepProps): ReactElement {
  const isOnline = useIsOnline();
  const upload = useAction(takes.submitTakes);
  const failure = takes.failure ?? getUploadFailure(upload.error);
  const refusedIndex = failure?.promptIndex ?? null;

  if (upload.isPending) {
    return (
      <CloneScreen>
        <StatusHero
          title="Sending your recordings"
          message="Keep Sotto open for a moment.">
          <Icon name="cloud-upload" size={sizes.touchTarget} />
        </StatusHero>
      </CloneScreen>
    );
  }

  const sendButton = isOnline ? (
    <SubmitButton label="Send recordings" action={upload} />
  ) : (
    <ReconnectButton label="Reconnect to send" />
  );
  const footer =
    refusedIndex === null ? (
      sendButton
    ) : (
      <Button
        label={`Redo recording ${refusedIndex + 1}`}
        icon="mic"
        onPress={() => onSelectPrompt(refusedIndex)}
      />
    );

  return (
    <CloneScreen
      trailing={<DiscardTakesButton onDiscard={takes.discardTakes} />}
      footer={footer}>
      <StatusHero
        {...(failure ? describeFailure(failure) : INTRODUCTION)}
        size="small">
        <Icon
          name={failure ? 'circle-alert' : 'audio-lines'}
          color={failure ? 'error' : 'text'}
          size={sizes.iconExtraLarge}
        />
      </StatusHero>
      <TakeList
        uris={takes.uris}
        refusedIndex={refusedIndex}
        onSelectPrompt={onSelectPrompt}
      />
    </CloneScreen>
  );
}
