import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm, paddingBottom: spacing.gutter},
  heading: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
  },
  activeRow: {backgroundColor: colors.control},
  text: {flex: 1},
  placeholder: {flexGrow: 1, padding: spacing.gutter},
});
