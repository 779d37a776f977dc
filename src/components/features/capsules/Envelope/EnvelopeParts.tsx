import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {envelopeColors} from '../../../../theme';
import {FLAP_HEIGHT, HEIGHT, WIDTH} from './styles';

export function Pocket(): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT} viewBox="0 0 232 150">
      <Path d="M0 0 L116 84 L232 0 V150 H0 Z" fill={envelopeColors.side} />
      <Path
        d="M0 150 L104 74 Q116 66 128 74 L232 150 Z"
        fill={envelopeColors.front}
      />
    </Svg>
  );
}

export function ClosedFlap(): ReactElement {
  return (
    <Svg width={WIDTH} height={FLAP_HEIGHT} viewBox="0 0 232 92">
      <Path
        d="M0 5 L104 87 Q116 96 128 87 L232 5 Z"
        fill={envelopeColors.shadow}
      />
      <Path
        d="M0 0 V5 L104 83 Q116 92 128 83 L232 5 V0 Z"
        fill={envelopeColors.flap}
      />
    </Svg>
  );
}

export function OpenFlap(): ReactElement {
  return (
    <Svg width={WIDTH} height={FLAP_HEIGHT} viewBox="0 0 232 92">
      <Path
        d="M0 92 V87 L104 9 Q116 0 128 9 L232 87 V92 Z"
        fill={envelopeColors.flap}
      />
      <Path
        d="M10 92 L107 19 Q116 13 125 19 L222 92 Z"
        fill={envelopeColors.lining}
      />
    </Svg>
  );
}
