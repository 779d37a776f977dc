import {StyleSheet} from 'react-native';

import {opacities, sizes} from '../../../theme';

export const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
