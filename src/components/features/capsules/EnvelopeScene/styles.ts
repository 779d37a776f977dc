import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  scene: {flexGrow: 1, paddingTop: spacing.xxxl},
});
