import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  // The badges' touch targets supply the space around them.
  content: {paddingTop: 0},
  badges: {marginBottom: -spacing.xs},
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
});
