import {StyleSheet} from 'react-native';

import {colors, radii} from '../../../../theme';

const MARK_SIZE = 28;

export const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  practicedMark: {backgroundColor: colors.highlight},
});
