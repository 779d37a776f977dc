import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  track: {height: sizes.touchTarget, justifyContent: 'center'},
  scrubber: {flex: 0, minHeight: sizes.touchTarget},
  scrubberTrack: {borderRadius: radii.pill},
  timeLabels: {
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'none',
  },
  time: {fontVariant: ['tabular-nums']},
  levelSlider: {height: sizes.touchTarget},
  subliminalCard: {paddingBottom: spacing.xs},
  skipButton: {alignItems: 'center', justifyContent: 'center'},
  mirrored: {transform: [{scaleX: -1}]},
  skipLabel: {position: 'absolute'},
});
