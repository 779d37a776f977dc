import {formatTypography} from '../../../services/format/formatTypography';
import {Children, type ReactElement} from 'react';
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
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      // Both strategies avoid a last line of one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={
        isHeading || align === 'center' ? 'balanced' : 'highQuality'
      }
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}>
      {Children.map(children, child =>
        typeof child === 'string' ? formatTypography(child) : child,
      )}
    </Text>
  );
}
