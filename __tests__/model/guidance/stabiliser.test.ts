import {getDoorway} from '@gate-finder/common/gates';
import {
  stabilisePosition,
  type StabiliserState,
} from '../../../src/model/guidance';
import type {Position} from '../../../src/model/position';
import {createFix, NOW_MS} from './fixtures';

const TARGET = getDoorway('mk-79');
const CLOCKWISE_FIX = createFix('mk-84', {accuracyM: 20});
const OPPOSING_FIX = createFix('mk-74', {accuracyM: 20});
const FOUR_OPPOSING_FIXES = Array(4).fill(OPPOSING_FIX);

function reduceFixes(fixes: Position[]) {
  return fixes.reduce<StabiliserState | null>(
    (state, fix) => stabilisePosition(state, fix, TARGET),
    null,
  );
}

describe('stabilisePosition', () => {
  it('accepts a first fix', () => {
    expect(reduceFixes([OPPOSING_FIX])?.position).toBe(OPPOSING_FIX);
  });

  it.each([
    ['keeps the direction', createFix('mk-80', {accuracyM: 20})],
    ['reports arrival', createFix('mk-79', {accuracyM: 20})],
    ['opposes but is accurate to 10 m', {...OPPOSING_FIX, accuracyM: 10}],
    [
      'opposes after a gap of over 30 s',
      {...OPPOSING_FIX, timestampMs: NOW_MS + 30001},
    ],
    [
      'opposes after the clock was set back',
      {...OPPOSING_FIX, timestampMs: NOW_MS - 30001},
    ],
  ])('accepts a fix that %s', (_, fix) => {
    expect(reduceFixes([CLOCKWISE_FIX, fix])?.position).toBe(fix);
  });

  it('withholds four opposing fixes', () => {
    expect(reduceFixes([CLOCKWISE_FIX, ...FOUR_OPPOSING_FIXES])?.position).toBe(
      CLOCKWISE_FIX,
    );
  });

  it('accepts the fifth opposing fix', () => {
    expect(
      reduceFixes([CLOCKWISE_FIX, ...FOUR_OPPOSING_FIXES, OPPOSING_FIX])
        ?.position,
    ).toBe(OPPOSING_FIX);
  });

  it('restarts the count after an agreeing fix', () => {
    const fixes = [CLOCKWISE_FIX, ...FOUR_OPPOSING_FIXES];
    expect(reduceFixes([...fixes, ...fixes])?.position).toBe(CLOCKWISE_FIX);
  });

  it('keeps the direction through a fix that has no arrow', () => {
    const fixAtTarget = createFix('mk-79', {accuracyM: 30});
    expect(
      reduceFixes([CLOCKWISE_FIX, fixAtTarget, OPPOSING_FIX])?.position,
    ).toBe(fixAtTarget);
  });

  it('resets for another target', () => {
    const state = stabilisePosition(
      reduceFixes([CLOCKWISE_FIX]),
      OPPOSING_FIX,
      getDoorway('mk-80'),
    );
    expect(state.position).toBe(OPPOSING_FIX);
  });
});
