import {StyleSheet} from 'react-native';

import {radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: spacing.md,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  swatch: {width: spacing.md, height: spacing.md, borderRadius: radii.pill},
  categoryLabel: {flex: 1},
});
