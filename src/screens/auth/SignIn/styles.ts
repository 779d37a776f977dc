import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';
import {googleBrand} from '../../../theme/googleBrand';

export const styles = StyleSheet.create({
  divider: {flex: 1, height: sizes.hairline, backgroundColor: colors.track},
  // The links' touch targets supply the space above the footer.
  consent: {flexGrow: 1, marginBottom: -spacing.lg},
  googleButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.cover,
    borderWidth: sizes.hairline,
    borderColor: googleBrand.stroke,
    backgroundColor: googleBrand.fill,
  },
  googleLabel: {
    flexShrink: 1,
    color: googleBrand.text,
    fontFamily: googleBrand.fontFamily,
    fontWeight: googleBrand.fontWeight,
  },
});
