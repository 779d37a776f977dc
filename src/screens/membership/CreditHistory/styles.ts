import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
  row: {paddingVertical: spacing.md},
});
