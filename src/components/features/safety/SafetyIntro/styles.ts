import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  intro: {flexGrow: 1},
});
