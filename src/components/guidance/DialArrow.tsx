import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {colors} from '../../utils/theme';
import {getPolarPoint} from './dialGeometry';

const ARROW_RADIUS = 88;
const HEAD_LENGTH_DEG = 13;
const HEAD_HALF_WIDTH = 13;

interface DialArrowProps {
  startAngleDeg: number;
  /** Positive is clockwise. */
  sweepDeg: number;
  isDimmed: boolean;
}

export function DialArrow({
  startAngleDeg,
  sweepDeg,
  isDimmed,
}: DialArrowProps): ReactElement {
  const tipAngleDeg = startAngleDeg + sweepDeg;
  const baseAngleDeg = tipAngleDeg - Math.sign(sweepDeg) * HEAD_LENGTH_DEG;
  const start = getPolarPoint(ARROW_RADIUS, startAngleDeg);
  const base = getPolarPoint(ARROW_RADIUS, baseAngleDeg);
  const tip = getPolarPoint(ARROW_RADIUS, tipAngleDeg);
  const innerCorner = getPolarPoint(
    ARROW_RADIUS - HEAD_HALF_WIDTH,
    baseAngleDeg,
  );
  const outerCorner = getPolarPoint(
    ARROW_RADIUS + HEAD_HALF_WIDTH,
    baseAngleDeg,
  );
  const largeArcFlag = Math.abs(baseAngleDeg - startAngleDeg) > 180 ? 1 : 0;
  const sweepFlag = sweepDeg > 0 ? 1 : 0;

  return (
    <G opacity={isDimmed ? 0.3 : 1}>
      <Path
        testID="dial-arrow"
        d={`M${start.x} ${start.y}A${ARROW_RADIUS} ${ARROW_RADIUS} 0 ${largeArcFlag} ${sweepFlag} ${base.x} ${base.y}`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d={`M${innerCorner.x} ${innerCorner.y}L${tip.x} ${tip.y}L${outerCorner.x} ${outerCorner.y}Z`}
        fill={colors.primary}
      />
    </G>
  );
}
