import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import type {Shape} from './geometry/types';

interface ShapeLayerProps {
  shape: Shape;
}

export function ShapeLayer({shape}: ShapeLayerProps): ReactElement {
  const gradientId = useId();
  const {path, fill, opacity} = shape;
  if (typeof fill === 'string') {
    return <Path d={path} fill={fill} fillOpacity={opacity} />;
  }
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={fill.startY}
          y2={fill.endY}>
          {fill.stops.map(stop => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={stop.color}
              stopOpacity={stop.opacity ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} fillOpacity={opacity} />
    </>
  );
}
