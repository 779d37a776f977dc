import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  // The top padding keeps the text below the artwork's bright horizon.
  content: {
    justifyContent: 'flex-end',
    paddingTop: sizes.cover,
    paddingBottom: spacing.sm,
  },
  playButton: {flex: 1},
});
