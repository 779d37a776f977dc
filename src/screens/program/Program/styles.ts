import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  focus: {flex: 1},
  fullWidthFocus: {width: '100%'},
  progress: {paddingBottom: spacing.xs},
  phaseHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  phaseName: {flexGrow: 1},
  phaseNote: {padding: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '16.6%', alignItems: 'center', paddingVertical: spacing.xs},
  fiveColumnCell: {width: '19.9%'},
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  completed: {backgroundColor: colors.accent},
  today: {
    borderWidth: sizes.border,
    borderColor: colors.primary,
    boxShadow: `0 0 ${spacing.md}px ${colors.glow}`,
  },
  missed: {
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.highlight,
  },
  future: {backgroundColor: colors.inset},
});
