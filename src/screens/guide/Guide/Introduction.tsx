import {useIsCompact} from '../../../hooks/useIsCompact';
import {MESSAGES_PER_CREDIT} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {Row, ScrollArea, Stack} from '../../../components/layout';
import {AppText, Card, EmptyState, Icon} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {styles} from './styles';

const FOCUS_MESSAGE = 'Work on my focus';

export function Introduction({
  onSend,
}: {
  onSend: (text: string) => void;
}): ReactElement {
  const {focus} = useProfile();
  const isCompact = useIsCompact();
  return (
    <ScrollArea hasFooter contentStyle={styles.introduction}>
      <EmptyState
        artwork={
          isCompact
            ? null
            : {modality: 'hypnosis', seed: 'guide', scene: 'lake'}
        }
        icon="message-circle"
        title="What’s on your mind?"
        message="I’m an automated guide. We’ll look at where it began, then find a technique, a mantra or a session."
      />
      <Card
        padding="lg"
        accessibilityLabel={`${FOCUS_MESSAGE}: ${focus}`}
        onPress={() => onSend(FOCUS_MESSAGE)}>
        <Row gap="md" align="center">
          <Stack gap="xs" flex={1}>
            <AppText variant="overline" color="accent">
              {FOCUS_MESSAGE}
            </AppText>
            <AppText numberOfLines={2}>{focus}</AppText>
          </Stack>
          <Icon name="arrow-right" />
        </Row>
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        Not therapy. Every {MESSAGES_PER_CREDIT} messages use 1 credit.
      </AppText>
    </ScrollArea>
  );
}
