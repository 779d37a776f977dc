import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {AppText, Icon, IconButton} from '../../../components/ui';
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
  if (status !== 'recording') {
    return (
      <View role="status" style={styles.recordingBar}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="textSecondary" style={styles.fill}>
          {status === 'starting' ? 'One moment…' : 'Writing it down…'}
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
