import {StyleSheet} from 'react-native';

import {FLAP_HEIGHT} from '../Envelope/styles';

export const styles = StyleSheet.create({
  // The scroll view would otherwise clip the open flap on a small phone.
  scene: {flexGrow: 1, paddingTop: FLAP_HEIGHT},
});
