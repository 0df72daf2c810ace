import {getMosque, toCoordinates} from '@gate-finder/common/gates';
import {
  computeDistanceM,
  computeStraightLine,
  findMosqueAt,
  getMosqueCentre,
} from '../../../src/model/geometry';

const MAKKAH = getMosque('makkah');
const KAABA = getMosqueCentre(MAKKAH);

describe('geometry', () => {
  it('measures 339 km between the two mosques', () => {
    const distanceM = computeDistanceM(
      KAABA,
      getMosqueCentre(getMosque('madinah')),
    );
    expect(Math.round(distanceM / 1000)).toBe(339);
  });

  it.each([
    [-1, 100, 'north'],
    [100, 100, 'northEast'],
    [100, -30, 'east'],
    [0, -100, 'south'],
    [-100, 60, 'northWest'],
  ])('calls x=%i, y=%i "%s"', (x, y, expected) => {
    expect(
      computeStraightLine(KAABA, toCoordinates(MAKKAH, {x, y}))
        .compassDirection,
    ).toBe(expected);
  });

  it.each([
    [599, 'makkah'],
    [601, null],
  ])('finds the mosque %i m from the Kaaba to be %s', (y, expected) => {
    expect(findMosqueAt(toCoordinates(MAKKAH, {x: 0, y}))).toBe(expected);
  });
});
