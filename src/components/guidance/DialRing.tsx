import {getRingDoorways, type RingId} from '@gate-finder/common/gates';
import {memo, type ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';
import {getDialAngleDeg} from '../../model/ringRoute';
import {colors} from '../../utils/theme';
import {getPolarPoint, RING_RADIUS, RING_WIDTH} from './dialGeometry';

interface DialRingProps {
  ringId: RingId;
}

function createTickPath(angleDeg: number): string {
  const inner = getPolarPoint(RING_RADIUS - RING_WIDTH / 2, angleDeg);
  const outer = getPolarPoint(RING_RADIUS + RING_WIDTH / 2, angleDeg);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

/** The ring, with a tick for each doorway. */
export const DialRing = memo(({ringId}: DialRingProps): ReactElement => {
  const tickPaths = getRingDoorways(ringId).map(doorway =>
    createTickPath(getDialAngleDeg(doorway)),
  );
  return (
    <>
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={colors.border}
        strokeWidth={RING_WIDTH}
      />
      <Path
        d={tickPaths.join('')}
        stroke={colors.textSecondary}
        strokeWidth={1.6}
      />
    </>
  );
});
