import {StyleSheet, type TextStyle} from 'react-native';

import {colors, sizes, spacing, typography} from '../../../theme';

const {fontFamily, fontSize, lineHeight} = typography.bodyLarge;
const VERTICAL_PADDING = (sizes.control - lineHeight) / 2 - sizes.border;

export const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of a single-line input down on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    fontFamily,
    fontSize,
    color: colors.text,
  },
  inputBeforeTrailing: {paddingRight: spacing.xs},
  trailing: {paddingRight: spacing.xs},
});

export function getMultilineStyle(
  minLines: number,
  maxLines: number,
): TextStyle {
  // Padding scrolls with the text. The margin keeps scrolled text off the border.
  const padding = VERTICAL_PADDING - spacing.xs;
  return {
    lineHeight,
    marginVertical: spacing.xs,
    paddingTop: padding,
    paddingBottom: padding,
    minHeight: minLines * lineHeight + 2 * padding,
    maxHeight: Math.max(minLines, maxLines) * lineHeight + 2 * padding,
    verticalAlign: 'top',
  };
}
