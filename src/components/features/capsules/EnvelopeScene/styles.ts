import {sizes, spacing} from '../../../../theme';
import {StyleSheet} from 'react-native';

import {FLAP_HEIGHT} from '../Envelope/styles';

export const styles = StyleSheet.create({
  scene: {flexGrow: 1, paddingTop: spacing.xxxl},
  text: {alignSelf: 'center', maxWidth: sizes.message},
  // The scroll view would otherwise clip the open flap on a small phone.
  flapClearance: {paddingTop: FLAP_HEIGHT},
});
