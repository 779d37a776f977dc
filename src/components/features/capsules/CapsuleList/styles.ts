import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  item: {marginBottom: spacing.md},
  heading: {marginTop: spacing.sm},
});
