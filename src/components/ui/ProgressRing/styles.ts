import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  // An SVG circle starts at its right edge; the arc should start at the top.
  drawing: {...StyleSheet.absoluteFill, transform: [{rotate: '-90deg'}]},
});
