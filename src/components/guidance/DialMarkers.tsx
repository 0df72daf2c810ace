import type {Doorway} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {createGate, type Gate} from '../../model/gate';
import {getDialAngleDeg} from '../../model/ringRoute';
import {colors} from '../../utils/theme';
import {NUMBER_FONT_FAMILIES} from '../../utils/typography';
import {getPolarPoint, RING_RADIUS} from './dialGeometry';

const DOORWAY_MARKER_RADIUS = RING_RADIUS + 6;
const LANDMARK_RADIUS = RING_RADIUS + 25;

interface UserMarkerProps {
  angleDeg: number;
}

export function UserMarker({angleDeg}: UserMarkerProps): ReactElement {
  const {x, y} = getPolarPoint(RING_RADIUS, angleDeg);
  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={colors.onAccent}
      strokeWidth={2}
      fill="none">
      <Circle r={17} fill={colors.text} />
      <Circle cy={-4} r={4.5} />
      <Path d="M-7.5 8a7.5 7.5 0 0 1 15 0" strokeLinecap="round" />
    </G>
  );
}

interface DoorwayMarkerProps {
  doorway: Doorway;
  /** Its marker is gold. A doorway on the way to it is green. */
  gate: Gate;
  scale: number;
}

export function DoorwayMarker({
  doorway,
  gate,
  scale,
}: DoorwayMarkerProps): ReactElement {
  const {x, y} = getPolarPoint(DOORWAY_MARKER_RADIUS, getDialAngleDeg(doorway));
  const {gateNumber} = createGate(doorway, gate.gateNumber);
  const width = gateNumber > 99 ? 52 : 40;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect
        x={-width / 2}
        y={-18}
        width={width}
        height={36}
        rx={10}
        fill={gateNumber === gate.gateNumber ? colors.gold : colors.primary}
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

interface LandmarkLabelProps {
  doorway: Doorway;
}

export function LandmarkLabel({doorway}: LandmarkLabelProps): ReactElement {
  const {x, y} = getPolarPoint(LANDMARK_RADIUS, getDialAngleDeg(doorway));
  return (
    <Text
      x={x}
      y={y + 6}
      textAnchor="middle"
      fontFamily={NUMBER_FONT_FAMILIES.regular}
      fontSize={16}
      fill={colors.textSecondary}>
      {doorway.gateNumbers[0]}
    </Text>
  );
}
