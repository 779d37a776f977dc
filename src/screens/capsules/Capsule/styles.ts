import {StyleSheet} from 'react-native';

import {envelopeColors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  sheet: {
    flexGrow: 1,
    gap: spacing.gutter,
    padding: spacing.xl,
    borderRadius: radii.thumbnail,
    backgroundColor: envelopeColors.sheet,
  },
  divider: {height: sizes.hairline, backgroundColor: envelopeColors.ruling},
  body: {flexGrow: 1},
});
