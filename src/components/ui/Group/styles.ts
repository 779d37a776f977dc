import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  caption: {paddingHorizontal: spacing.xs},
});
