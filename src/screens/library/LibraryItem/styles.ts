import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  sky: {flexGrow: 1},
  playButton: {flex: 1},
});
