import type {ReactElement} from 'react';
import {Circle, G, Path, Polygon, Svg} from 'react-native-svg';
import {KAABA_CORNER_BEARINGS_DEG, KAABA_CORNERS} from '../../model/guidance';
import {colors} from '../../utils/theme';
import {getPolarPoint} from './dialGeometry';

const PICTURE_SIZE_DP = 80;
const CORNER_RADIUS = 19;
const CORNER_POINTS = KAABA_CORNERS.map(corner =>
  getPolarPoint(CORNER_RADIUS, KAABA_CORNER_BEARINGS_DEG[corner]),
)
  .map(({x, y}) => `${x},${y}`)
  .join(' ');
const BLACK_STONE_POINT = getPolarPoint(
  CORNER_RADIUS,
  KAABA_CORNER_BEARINGS_DEG.blackStone,
);

interface KaabaPictureProps {
  bearingDeg: number;
}

/** The Kaaba from above, north up, with an arrow that points outward. */
export function KaabaPicture({bearingDeg}: KaabaPictureProps): ReactElement {
  return (
    <Svg
      width={PICTURE_SIZE_DP}
      height={PICTURE_SIZE_DP}
      viewBox="-48 -48 96 96">
      <Circle r={47} fill={colors.header} />
      <Polygon
        points={CORNER_POINTS}
        fill={colors.black}
        stroke={colors.textSecondary}
        strokeWidth={1.5}
      />
      <Circle
        cx={BLACK_STONE_POINT.x}
        cy={BLACK_STONE_POINT.y}
        r={4.5}
        fill={colors.text}
      />
      <G transform={`rotate(${bearingDeg})`}>
        <Path d="M-3 -24v-9h-6l9 -13l9 13h-6v9z" fill={colors.gold} />
      </G>
    </Svg>
  );
}
