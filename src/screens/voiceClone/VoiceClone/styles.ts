import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  prompt: {paddingTop: spacing.xxxl},
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.control,
    paddingRight: spacing.sm,
  },
  meterBar: {
    width: sizes.borderThick,
    minHeight: sizes.borderThick,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
