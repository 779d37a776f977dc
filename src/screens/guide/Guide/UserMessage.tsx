import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row, Stack} from '../../../components/layout';
import {AppText, Chip, useAnnouncement} from '../../../components/ui';
import {styles} from './styles';
import {TypingIndicator} from './TypingIndicator';
import type {Outbox} from './useOutbox';

interface UnsentMessageProps {
  text: string;
  outbox: Outbox;
  onEdit: () => void;
}

export function UserBubble({text}: {text: string}): ReactElement {
  return (
    <View style={[styles.bubble, styles.userBubble]}>
      <AppText color="textOnPrimary" aria-label={`You: ${text}`}>
        {text}
      </AppText>
    </View>
  );
}

export function UnsentMessage({
  text,
  outbox,
  onEdit,
}: UnsentMessageProps): ReactElement {
  useAnnouncement(outbox.failureMessage);
  return (
    <Stack gap="md">
      <UserBubble text={text} />
      {outbox.failureMessage === null ? (
        <TypingIndicator />
      ) : (
        <Stack gap="xs" style={styles.failure}>
          <AppText role="alert" variant="caption" color="error" align="right">
            {outbox.failureMessage}
          </AppText>
          <Row gap="sm" justify="flex-end" isWrapping>
            <Chip label="Edit" icon="pencil" onPress={onEdit} />
            <Chip
              label="Try again"
              icon="refresh-cw"
              onPress={outbox.retryMessage}
            />
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
