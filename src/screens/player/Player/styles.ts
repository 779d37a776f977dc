import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  body: {gap: spacing.md},
  centeredContent: {justifyContent: 'center'},
  rating: {
    width: '15%',
    maxWidth: sizes.control,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selectedRating: {backgroundColor: colors.primary},
});
