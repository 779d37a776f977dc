import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {MAX_CONSTRAINED_FONT_SCALE, sizes} from '../../../../theme';
import {AppText, BreathingRing, joinLabels} from '../../../ui';
import {styles} from './styles';

const RING_TO_WINDOW_HEIGHT_RATIO = 0.27;
/** A smaller ring, or a longer value, has no room for the display size. */
const DISPLAY_LIMITS = {minRingSize: 200, maxValueLength: 5};

interface TimerRingProps {
  label: string;
  value: string;
  isActive: boolean;
}

/** Centred in whatever height the screen's other content leaves. */
export function TimerRing({
  label,
  value,
  isActive,
}: TimerRingProps): ReactElement {
  const {height} = useWindowDimensions();
  const size = Math.min(
    sizes.ringLarge,
    Math.round(height * RING_TO_WINDOW_HEIGHT_RATIO),
  );
  const fitsDisplay =
    size >= DISPLAY_LIMITS.minRingSize &&
    value.length <= DISPLAY_LIMITS.maxValueLength;
  return (
    <View
      accessible
      role="timer"
      aria-label={joinLabels(label, value)}
      style={styles.container}>
      <BreathingRing size={size} isActive={isActive}>
        <AppText
          variant="overline"
          align="center"
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant={fitsDisplay ? 'display' : 'number'}
          align="center"
          style={[styles.value, {width: size}]}>
          {value}
        </AppText>
      </BreathingRing>
    </View>
  );
}
