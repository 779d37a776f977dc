import {StyleSheet} from 'react-native';

import {colors, radii} from '../../../../theme';

export const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  tonal: {borderRadius: radii.pill, backgroundColor: colors.control},
});
