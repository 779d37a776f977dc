import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  ring: {paddingVertical: spacing.xl},
  compactRing: {paddingVertical: spacing.md},
});
