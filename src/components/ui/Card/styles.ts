import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../theme';

export const surfaceStyles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
});
