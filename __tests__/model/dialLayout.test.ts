import {getRingDoorways} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {computeDialLayout} from '../../src/model/dialLayout';
import {computeGuidance} from '../../src/model/guidance';
import {computeRingRoute} from '../../src/model/ringRoute';

describe('computeDialLayout', () => {
  it.each(['makkah-main', 'makkah-expansion', 'madinah-building'])(
    'sweeps the arrow in the route’s direction on %s',
    ringId => {
      const doorwayPairs = fc.shuffledSubarray([...getRingDoorways(ringId)], {
        minLength: 2,
        maxLength: 2,
      });
      fc.assert(
        fc.property(doorwayPairs, ([doorway, targetDoorway]) => {
          const guidance = computeGuidance({
            targetDoorway,
            position: null,
            nowMs: 0,
            manualPosition: {doorway, timestampMs: 0},
          });

          const {arrowSweepDeg} = computeDialLayout(guidance, targetDoorway);

          expect(arrowSweepDeg > 0 ? 'clockwise' : 'counterclockwise').toBe(
            computeRingRoute(doorway, targetDoorway).direction,
          );
        }),
        {seed: 1},
      );
    },
  );
});
