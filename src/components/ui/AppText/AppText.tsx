import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../../theme';

const HEADING_VARIANTS: TextVariant[] = ['title', 'heading', 'subheading'];

/** Already over twice the body size, and shown inside rings of a fixed size. */
const NUMERAL_VARIANTS: TextVariant[] = ['display', 'number'];
const MAX_NUMERAL_FONT_SCALE = 1.2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={
        NUMERAL_VARIANTS.includes(variant)
          ? MAX_NUMERAL_FONT_SCALE
          : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
