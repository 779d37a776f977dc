import type {Message} from '@sotto/domain/guide';
import type {ReactElement} from 'react';

import {CrisisLines} from '../../../components/features/safety/CrisisLines';
import {Stack} from '../../../components/layout';
import {AppText, Chip, ChipRow, Touchable} from '../../../components/ui';
import {MantraCard} from './MantraCard';
import {ProposalCard} from './ProposalCard';
import {styles} from './styles';
import type {SpokenReplies} from './useSpokenReplies';

interface GuideMessageProps {
  conversationId: string;
  message: Message;
  speech: SpokenReplies;
  onPress: () => void;
}

export function GuideMessage({
  conversationId,
  message,
  speech,
  onPress,
}: GuideMessageProps): ReactElement {
  const {id, text, techniqueStep: step, mantra, proposal} = message;
  const speechStatus = speech.getStatus(id);
  return (
    <Stack gap="md">
      <Touchable
        accessibilityLabel={`Guide: ${text}`}
        accessibilityHint="Opens options to read this aloud or report it"
        style={[styles.bubble, styles.guideBubble]}
        onPress={onPress}
        onLongPress={onPress}>
        {step && (
          <AppText variant="overline" color="accent">
            {step.name} · {step.stepNumber} of {step.stepCount}
          </AppText>
        )}
        {text.split('\n\n').map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Touchable>
      {speechStatus !== 'idle' && (
        <ChipRow>
          <Chip
            label={
              speechStatus === 'loading'
                ? 'Preparing to speak…'
                : 'Stop speaking'
            }
            icon={speechStatus === 'loading' ? 'audio-lines' : 'square'}
            onPress={speech.stopSpeaking}
          />
        </ChipRow>
      )}
      {message.hasCrisisHelp && <CrisisLines topic={message.helpTopic} />}
      {mantra !== undefined && <MantraCard messageId={id} mantra={mantra} />}
      {proposal && (
        <ProposalCard
          conversationId={conversationId}
          message={message}
          proposal={proposal}
        />
      )}
    </Stack>
  );
}
