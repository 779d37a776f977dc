import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  sky: {flexGrow: 1},
  offer: {marginBottom: spacing.gutter},
  plan: {
    paddingHorizontal: spacing.gutter,
    borderWidth: sizes.border,
    borderColor: colors.primary,
  },
  // The links' touch targets supply the screen's bottom padding.
  terms: {marginBottom: -spacing.gutter},
});
