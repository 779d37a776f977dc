import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
