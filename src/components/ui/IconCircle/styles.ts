import {StyleSheet} from 'react-native';

import {colors, radii} from '../../../theme';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
