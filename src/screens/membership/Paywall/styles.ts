import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {paddingBottom: spacing.none},
  sky: {flexGrow: 1},
  plan: {
    paddingHorizontal: spacing.gutter,
    borderWidth: sizes.border,
    borderColor: colors.primary,
  },
  // The links' touch targets supply the footer's bottom padding.
  terms: {marginBottom: -spacing.md},
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  linkText: {textDecorationLine: 'underline'},
});
