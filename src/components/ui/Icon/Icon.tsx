import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors, sizes, type ColorName} from '../../../theme';
import {ICONS, type IconName} from './icons';

const STROKE_WIDTH = 1.8;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  isFilled = name === 'play' || name === 'pause',
}: IconProps): ReactElement {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
