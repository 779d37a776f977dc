import {useIsCompact} from '../../../hooks/useIsCompact';
import {ENROLLMENT_PROMPTS, SPOKEN_CONSENT} from '@sotto/content/voiceClone';
import {
  type CloneFailure,
  PROMPT_COUNT,
  PROMPT_DURATION_SEC,
} from '@sotto/domain/voiceClone';
import type {ReactElement} from 'react';

import {Stack} from '../../../components/layout';
import {AppText, StepProgress, useAnnouncement} from '../../../components/ui';
import {CloneScreen} from './CloneScreen';
import {describeFailure} from './describeFailure';
import {styles} from './styles';
import {TakeControls, type TakeControlsProps} from './TakeControls';

interface PromptStepProps extends Omit<TakeControlsProps, 'hint'> {
  promptIndex: number;
  /** Why the server refused this prompt's take. */
  failure: CloneFailure | null;
}

const DEFAULT_HINT = `Find a quiet place and speak naturally. You have ${PROMPT_DURATION_SEC} seconds.`;

export function PromptStep({
  promptIndex,
  failure,
  takeUri,
  ...controlProps
}: PromptStepProps): ReactElement {
  const isCompact = useIsCompact();
  const title = `Passage ${promptIndex + 1} of ${PROMPT_COUNT}`;
  const prompt = ENROLLMENT_PROMPTS[promptIndex];
  const consent = prompt.startsWith(SPOKEN_CONSENT) ? SPOKEN_CONSENT : '';
  // The whole prompt must fit, because nobody can scroll while reading against a countdown.
  const variant = isCompact ? 'spoken' : 'spokenLarge';
  useAnnouncement(title);

  return (
    <CloneScreen
      title={title}
      progress={
        <StepProgress stepNumber={promptIndex + 1} stepCount={PROMPT_COUNT} />
      }
      footer={
        <TakeControls
          {...controlProps}
          takeUri={failure ? null : takeUri}
          hint={failure ? describeFailure(failure).message : DEFAULT_HINT}
        />
      }>
      <Stack gap="md" style={!isCompact && styles.prompt}>
        <AppText variant="overline" color="textSecondary">
          {consent ? 'Read your consent aloud' : 'Read aloud'}
        </AppText>
        <AppText variant={variant}>
          <AppText variant={variant} color="accent">
            {consent}
          </AppText>
          {prompt.slice(consent.length)}
        </AppText>
      </Stack>
    </CloneScreen>
  );
}
