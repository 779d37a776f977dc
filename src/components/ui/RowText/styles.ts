import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.xxs},
  extra: {marginTop: spacing.xs},
});
