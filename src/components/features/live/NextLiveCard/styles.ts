import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  countdown: {alignSelf: 'stretch', justifyContent: 'center'},
  digits: {fontVariant: ['tabular-nums']},
});
