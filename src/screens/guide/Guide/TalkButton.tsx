import {type ReactElement, useRef} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {Icon} from '../../../components/ui';
import type {Recording} from '../../../hooks/recording/useRecording';
import {sizes} from '../../../theme';
import {styles} from './styles';

const MIN_HOLD_DURATION_MS = 350;
const CANCEL_DISTANCE = 80;

interface TalkButtonProps {
  recording: Recording;
  onStart: () => void;
  onHoldChange: (isHeld: boolean) => void;
}

/** Holding records until release, and sliding left cancels. A tap records until the next tap. */
export function TalkButton({
  recording,
  onStart,
  onHoldChange,
}: TalkButtonProps): ReactElement {
  const touchStartRef = useRef({pageX: 0, timestamp: 0});
  const isIdle = recording.status === 'idle';

  function toggleRecording(): void {
    if (isIdle) {
      onStart();
      recording.startRecording();
    } else {
      recording.stopRecording();
    }
  }

  function handleGrant({
    nativeEvent: {pageX, timestamp},
  }: GestureResponderEvent): void {
    touchStartRef.current = {pageX, timestamp};
    onHoldChange(true);
    toggleRecording();
  }

  function cancelHold(): void {
    onHoldChange(false);
    recording.cancelRecording();
  }

  function handleMove({nativeEvent}: GestureResponderEvent): void {
    if (touchStartRef.current.pageX - nativeEvent.pageX > CANCEL_DISTANCE) {
      cancelHold();
    }
  }

  function handleRelease({nativeEvent}: GestureResponderEvent): void {
    onHoldChange(false);
    if (
      nativeEvent.timestamp - touchStartRef.current.timestamp >=
      MIN_HOLD_DURATION_MS
    ) {
      recording.stopRecording();
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={isIdle ? 'Talk' : 'Finish recording'}
      accessibilityHint="Your words appear as text that you can edit before sending"
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={cancelHold}
      style={[styles.talkButton, !isIdle && styles.activeTalkButton]}>
      {/* A touch is lost when its target unmounts, as the icon does when it changes. */}
      <View style={styles.talkIcon}>
        <Icon
          name={isIdle ? 'mic' : 'check'}
          size={sizes.iconLarge}
          color="textOnPrimary"
        />
      </View>
    </View>
  );
}
