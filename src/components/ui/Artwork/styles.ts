import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  artwork: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
