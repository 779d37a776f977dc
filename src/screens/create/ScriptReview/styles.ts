import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  gutter: {paddingHorizontal: spacing.gutter},
  optionsButton: {marginLeft: -spacing.sm},
  facts: {paddingVertical: spacing.xs},
  line: {
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  invalidLine: {backgroundColor: colors.errorSurface},
  editor: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
  addButton: {alignSelf: 'center', marginTop: spacing.lg},
  footerButton: {flexGrow: 1, flexShrink: 1},
  undoBar: {
    paddingLeft: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
  },
});
