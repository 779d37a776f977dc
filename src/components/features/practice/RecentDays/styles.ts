import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../../theme';

export const styles = StyleSheet.create({
  mark: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  practicedMark: {backgroundColor: colors.highlight},
});
