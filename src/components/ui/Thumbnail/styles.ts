import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  thumbnail: {overflow: 'hidden'},
});
