import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {minHeight: sizes.control, paddingVertical: spacing.md},
});
