import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  stage: {marginTop: spacing.md},
  titleClearance: {paddingBottom: spacing.md},
  haloClearance: {paddingTop: spacing.xxl},
  ring: {flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md},
});
