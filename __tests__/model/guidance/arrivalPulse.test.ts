import {computeArrivalPulse} from '../../../src/model/guidance';
import type {Position} from '../../../src/model/position';
import {computeGuidanceTo, createFix} from './fixtures';

const ARRIVAL_FIX = createFix('mk-79');

function countPulses(positions: (Position | null)[], isTargetMapped = true) {
  let hasPulsed = false;
  let pulseCount = 0;
  for (const position of positions) {
    const pulse = computeArrivalPulse(
      hasPulsed,
      computeGuidanceTo('mk-79', position, {isTargetMapped}),
    );
    hasPulsed = pulse.hasPulsed;
    pulseCount += Number(pulse.shouldPulse);
  }
  return pulseCount;
}

describe('computeArrivalPulse', () => {
  it.each([
    [1, 'staying at the gate', ARRIVAL_FIX],
    [1, 'losing the fix', null],
    [1, 'going 79 m away', createFix('mk-79', {eastM: -79})],
    [2, 'going 81 m away', createFix('mk-79', {eastM: -81})],
  ])(
    'gives %i pulse(s) for two arrivals with %s between',
    (expectedCount, _, position) => {
      expect(countPulses([ARRIVAL_FIX, position, ARRIVAL_FIX])).toBe(
        expectedCount,
      );
    },
  );

  it('gives no pulse for an unmapped gate', () => {
    expect(countPulses([ARRIVAL_FIX], false)).toBe(0);
  });
});
