import type {ReactElement} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {colors} from '../../utils/theme';
import {NUMBER_FONT_FAMILIES} from '../../utils/typography';
import type {Point} from './dialGeometry';

interface MarkerProps {
  point: Point;
}

interface NumberMarkerProps extends MarkerProps {
  gateNumber: number;
}

interface DestinationMarkerProps extends NumberMarkerProps {
  /** Gold marks the target; the end of an earlier leg is green. */
  isTarget: boolean;
}

export function UserMarker({point}: MarkerProps): ReactElement {
  return (
    <G
      transform={`translate(${point.x} ${point.y})`}
      stroke={colors.onAccent}
      strokeWidth={2}
      fill="none">
      <Circle r={17} fill={colors.text} />
      <Circle cy={-4} r={4.5} />
      <Path d="M-7.5 8a7.5 7.5 0 0 1 15 0" strokeLinecap="round" />
    </G>
  );
}

export function DestinationMarker({
  point,
  gateNumber,
  isTarget,
}: DestinationMarkerProps): ReactElement {
  const width = gateNumber > 99 ? 54 : 42;
  return (
    <G transform={`translate(${point.x} ${point.y})`}>
      <Rect
        x={-width / 2}
        y={-19}
        width={width}
        height={38}
        rx={11}
        fill={isTarget ? colors.gold : colors.primary}
        stroke={colors.onAccent}
        strokeWidth={2}
      />
      <Text
        y={7}
        textAnchor="middle"
        fontFamily={NUMBER_FONT_FAMILIES.bold}
        fontSize={20}
        fill={colors.onAccent}>
        {gateNumber}
      </Text>
    </G>
  );
}

export function LandmarkLabel({
  point,
  gateNumber,
}: NumberMarkerProps): ReactElement {
  return (
    <Text
      x={point.x}
      y={point.y + 6}
      textAnchor="middle"
      fontFamily={NUMBER_FONT_FAMILIES.regular}
      fontSize={16}
      fill={colors.textSecondary}>
      {gateNumber}
    </Text>
  );
}
