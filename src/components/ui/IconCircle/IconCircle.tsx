import type {ReactElement} from 'react';
import {View} from 'react-native';

import {sizes, type ColorName} from '../../../theme';
import {Icon, type IconName} from '../Icon';
import {styles} from './styles';

const ICON_SIZE_RATIO = 0.44;

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
}

export function IconCircle({
  icon,
  size = sizes.touchTarget,
  color,
}: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, {width: size, height: size}]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={color}
      />
    </View>
  );
}
