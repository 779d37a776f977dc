import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {paddingBottom: spacing.gutter},
  gutter: {paddingHorizontal: spacing.gutter},
});
