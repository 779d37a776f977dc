import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Row, Stack} from '../../../components/layout';
import {
  AppText,
  Chip,
  useAnnouncement,
  useOscillation,
} from '../../../components/ui';
import {motion, opacities} from '../../../theme';
import {styles} from './styles';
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

function TypingIndicator(): ReactElement {
  const phase = useOscillation(motion.fadeMs);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - phase.get() * opacities.pressed,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The guide is replying"
      style={[styles.bubble, styles.guideBubble]}>
      <Animated.View style={[styles.typingDots, pulseStyle]}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Animated.View>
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
