import {StyleSheet} from 'react-native';

import {spacing, typography} from '../../../theme';

export const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.lg,
  },
  // Three rows are reserved, so that the ring holds still between lines.
  line: {minHeight: 3 * typography.spokenLarge.lineHeight},
});
