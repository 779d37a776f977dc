import {TAP_POINTS} from '@sotto/domain/scripts';
import {type ReactElement, useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import {artworkPalettes, colors} from '../../../../theme';
import {
  CONTOUR_PATHS,
  FEATURE_PATHS,
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  HAIR_PATH,
  POINT_POSITIONS,
  SHIRT_PATH,
  SKIN_PATHS,
} from './figureGeometry';

const PALETTE = artworkPalettes.eft;
const POINT_RADIUS = 2.6;

/** A top-to-bottom gradient that dissolves the figure's lower edge. */
function renderFade(
  id: string,
  color: string,
  topOpacity: number,
  chestOpacity: number,
): ReactElement {
  return (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={0}
      y2={FIGURE_HEIGHT}>
      <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
      <Stop offset={0.8} stopColor={color} stopOpacity={chestOpacity} />
      <Stop offset={0.99} stopColor={color} stopOpacity={0} />
    </LinearGradient>
  );
}

function renderPaths(paths: Record<string, string>): ReactElement[] {
  return Object.entries(paths).map(([name, path]) => (
    <Path key={name} d={path} />
  ));
}

export function FigureDrawing(): ReactElement {
  const skinId = useId();
  const shirtId = useId();
  const outlineId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}>
      <Defs>
        {renderFade(skinId, PALETTE.horizon, 0.34, 0.14)}
        {renderFade(shirtId, PALETTE.ground, 0.8, 0.65)}
        {renderFade(outlineId, PALETTE.disc, 1, 0.85)}
      </Defs>
      <G
        fill="none"
        stroke={`url(#${outlineId})`}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round">
        <G fill={`url(#${skinId})`}>{renderPaths(SKIN_PATHS)}</G>
        <Path d={SHIRT_PATH} fill={`url(#${shirtId})`} />
        <Path d={HAIR_PATH} fill={PALETTE.ground} fillOpacity={0.7} />
        {renderPaths(FEATURE_PATHS)}
        <G opacity={0.5}>{renderPaths(CONTOUR_PATHS)}</G>
      </G>
      {TAP_POINTS.map(point => (
        <Circle
          key={point}
          cx={POINT_POSITIONS[point].x}
          cy={POINT_POSITIONS[point].y}
          r={POINT_RADIUS}
          fill={colors.highlight}
          stroke={colors.highlight}
          strokeOpacity={0.25}
          strokeWidth={2 * POINT_RADIUS}
        />
      ))}
    </Svg>
  );
}
