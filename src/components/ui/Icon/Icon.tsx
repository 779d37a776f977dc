import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type ColorName, colors, sizes} from '../../../theme';
import {type IconName, ICONS} from './icons';

const STROKE_WIDTH = 1.8;
const FILLED_ICONS: IconName[] = ['play', 'pause', 'square'];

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
  isFilled = FILLED_ICONS.includes(name),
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
