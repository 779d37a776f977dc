import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {justifyContent: 'flex-end', paddingBottom: spacing.sm},
  playButton: {flex: 1},
});
