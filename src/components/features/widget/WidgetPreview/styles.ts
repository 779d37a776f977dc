import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  widget: {
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  image: {width: '100%', height: '100%'},
  title: {marginTop: spacing.lg},
  text: {fontFamily: fonts.regular},
  textArea: {
    minHeight: sizes.coverSmall,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xl,
  },
});
