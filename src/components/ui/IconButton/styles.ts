import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tonal: {backgroundColor: colors.control},
  primary: {backgroundColor: colors.primary},
  quiet: {backgroundColor: colors.transparent},
  regular: {width: sizes.touchTarget, height: sizes.touchTarget},
  large: {width: sizes.control, height: sizes.control},
  extraLarge: {width: sizes.controlLarge, height: sizes.controlLarge},
});
