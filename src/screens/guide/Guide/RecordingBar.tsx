import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {
  useAnnouncement,
  AppText,
  Icon,
  IconButton,
} from '../../../components/ui';
import type {Recording} from '../../../hooks/recording/useRecording';
import {formatDuration} from '../../../services/format/formatDuration';
import {colors, sizes} from '../../../theme';
import {styles} from './styles';

interface RecordingBarProps {
  recording: Recording;
  isHeld: boolean;
}

export function RecordingBar({
  recording,
  isHeld,
}: RecordingBarProps): ReactElement {
  const {status, elapsedSec, level} = recording;
  const waitMessage =
    status === 'starting' ? 'One moment…' : 'Writing it down…';
  // The microphone would record an earlier announcement.
  useAnnouncement(
    status === 'starting' || status === 'recording' ? null : waitMessage,
  );
  if (status !== 'recording') {
    return (
      <View role="status" style={styles.recordingBar}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="textSecondary" style={styles.fill}>
          {waitMessage}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.recordingBar}>
      <View
        style={[styles.dot, styles.levelDot, {transform: [{scale: 1 + level}]}]}
      />
      <AppText variant="label">{formatDuration(elapsedSec)}</AppText>
      <View style={styles.recordingHint}>
        {isHeld && (
          <Icon
            name="chevron-left"
            size={sizes.iconSmall}
            color="textSecondary"
          />
        )}
        <AppText
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={1}
          style={styles.recordingHintText}>
          {isHeld ? 'Slide to cancel' : 'Listening'}
        </AppText>
      </View>
      {!isHeld && (
        <IconButton
          icon="x"
          variant="quiet"
          accessibilityLabel="Cancel recording"
          onPress={recording.cancelRecording}
        />
      )}
    </View>
  );
}
