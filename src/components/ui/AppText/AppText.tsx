import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {
  type ColorName,
  colors,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '../../../theme';

const HEADING_VARIANTS: TextVariant[] = ['title', 'heading', 'subheading'];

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
