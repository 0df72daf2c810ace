import {getDoorway} from '@gate-finder/common/gates';
import {computeKaabaCompass} from '../../../src/model/guidance';

describe('computeKaabaCompass', () => {
  it.each([
    ['mk-45', 'iraqi', 12],
    ['mk-1', 'yemeni', 192],
    ['mk-62', 'levantine', 282],
    ['mk-14', 'blackStone', 103],
  ])('puts %s at the %s corner', (id, corner, bearingDeg) => {
    expect(computeKaabaCompass(getDoorway(id))).toEqual({
      exitDoorway: null,
      bearingDeg: expect.closeTo(bearingDeg, 0),
      side: {kind: 'atCorner', corner},
    });
  });

  it.each([
    ['mk-20', ['blackStone', 'iraqi']],
    ['mk-79', ['levantine', 'yemeni']],
    ['mk-5', ['yemeni', 'blackStone']],
  ])('puts %s between %j, in the order of tawaf', (id, corners) => {
    expect(computeKaabaCompass(getDoorway(id))?.side).toEqual({
      kind: 'betweenCorners',
      corners,
    });
  });

  it.each([
    ['mk-22', 'mk-45', 'iraqi'],
    ['mk-41', 'mk-45', 'iraqi'],
    ['mk-160', 'mk-45', 'iraqi'],
    ['mk-120', 'mk-62', 'levantine'],
  ])('points to the exit for %s, which is %s', (id, exitId, corner) => {
    expect(computeKaabaCompass(getDoorway(id))).toMatchObject({
      exitDoorway: {id: exitId},
      side: {corner},
    });
  });

  it('returns null in Madinah', () => {
    expect(computeKaabaCompass(getDoorway('md-23'))).toBeNull();
  });
});
