import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  linkText: {textDecorationLine: 'underline'},
});
