import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  modalityGrid: {flexGrow: 1, alignContent: 'stretch'},
  // Two cards fit in a row, and three do not.
  modalityCard: {flexBasis: '40%', flexGrow: 1},
  fullWidthCard: {width: '100%'},
  lengthTrack: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  lengthOption: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedLength: {backgroundColor: colors.primary},
});
