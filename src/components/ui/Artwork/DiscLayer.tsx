import {useId, type ReactElement} from 'react';
import {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import type {Disc} from './geometry/types';

const GLOW_TO_DISC_RATIO = 7;

interface DiscLayerProps {
  disc: Disc;
  color: string;
}

export function DiscLayer({disc, color}: DiscLayerProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.12} stopColor={color} stopOpacity={0.5} />
          <Stop offset={0.22} stopColor={color} stopOpacity={0.24} />
          <Stop offset={0.42} stopColor={color} stopOpacity={0.11} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.035} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={disc.x}
        cy={disc.y}
        r={disc.radius * GLOW_TO_DISC_RATIO}
        fill={`url(#${gradientId})`}
      />
      <Circle cx={disc.x} cy={disc.y} r={disc.radius} fill={color} />
    </>
  );
}
