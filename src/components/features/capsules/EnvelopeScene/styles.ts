import {spacing} from '../../../../theme';
import {StyleSheet} from 'react-native';

import {FLAP_HEIGHT} from '../Envelope/styles';

export const styles = StyleSheet.create({
  scene: {flexGrow: 1, paddingTop: spacing.xxxl},
  // The scroll view would otherwise clip the open flap on a small phone.
  flapClearance: {paddingTop: FLAP_HEIGHT},
});
