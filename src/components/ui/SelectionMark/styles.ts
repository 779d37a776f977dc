import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../theme';

export const styles = StyleSheet.create({
  mark: {
    width: sizes.indicator,
    height: sizes.indicator,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
