import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
  },
  activeRow: {backgroundColor: colors.control},
  text: {flex: 1},
});
