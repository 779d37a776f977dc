import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors, sizes} from '../../../theme';

const WAVEFORM_PATH = 'M6 21v6M15 13v22M24 6v36M33 16v16M42 21v6';

interface LogoProps {
  size?: number;
}

export function Logo({size = sizes.touchTarget}: LogoProps): ReactElement {
  return (
    <View accessible role="img" aria-label="Sotto">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={WAVEFORM_PATH}
          stroke={colors.primary}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
