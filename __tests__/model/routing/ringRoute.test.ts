import {
  getDoorway,
  getRing,
  getRingDoorways,
  RINGS,
} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {computeRingRoute, getDialAngleDeg} from '../../../src/model/ringRoute';

const PARAMETERS = {seed: 1, numRuns: 500};

const pairArbitrary = fc.constantFrom(...RINGS).chain(ring =>
  fc.shuffledSubarray([...getRingDoorways(ring.id)], {
    minLength: 2,
    maxLength: 2,
  }),
);

describe('computeRingRoute', () => {
  it('goes from Marwah to gate 79 counterclockwise', () => {
    expect(computeRingRoute(getDoorway('mk-25'), getDoorway('mk-79'))).toEqual({
      direction: 'counterclockwise',
      distanceM: expect.closeTo(695, 0),
      gateCount: 23,
    });
  });

  it('returns no distance and no gates for the same doorway', () => {
    const doorway = getDoorway('mk-79');
    expect(computeRingRoute(doorway, doorway)).toMatchObject({
      distanceM: 0,
      gateCount: 0,
    });
  });

  it('counts one gate across the start of the ring', () => {
    expect(
      computeRingRoute(getDoorway('md-41'), getDoorway('md-1')),
    ).toMatchObject({direction: 'clockwise', gateCount: 1});
  });

  it('rejects doorways on different rings', () => {
    expect(() =>
      computeRingRoute(getDoorway('mk-1'), getDoorway('md-1')),
    ).toThrow('ringId mismatch: current=makkah-main, target=madinah-building');
  });

  it('returns clockwise when both distances are equal', () => {
    fc.assert(
      fc.property(pairArbitrary, ([from, to]) => {
        const {perimeterM} = getRing(from.ringId);
        const perimeterPosM =
          (from.perimeterPosM + perimeterM / 2) % perimeterM;
        expect(computeRingRoute(from, {...to, perimeterPosM}).direction).toBe(
          'clockwise',
        );
      }),
      PARAMETERS,
    );
  });

  it('never exceeds half the perimeter', () => {
    fc.assert(
      fc.property(pairArbitrary, ([from, to]) => {
        expect(computeRingRoute(from, to).distanceM).toBeLessThanOrEqual(
          getRing(from.ringId).perimeterM / 2,
        );
      }),
      PARAMETERS,
    );
  });

  it('reverses only the direction when the doorways are swapped', () => {
    fc.assert(
      fc.property(pairArbitrary, ([from, to]) => {
        const route = computeRingRoute(from, to);
        fc.pre(route.distanceM < getRing(from.ringId).perimeterM / 2);
        expect(computeRingRoute(to, from)).toEqual({
          ...route,
          direction:
            route.direction === 'clockwise' ? 'counterclockwise' : 'clockwise',
        });
      }),
      PARAMETERS,
    );
  });

  it('does not depend on where the perimeter wraps around', () => {
    fc.assert(
      fc.property(pairArbitrary, fc.nat(3000), (pair, shiftM) => {
        const [from, to] = pair.map(doorway => ({
          ...doorway,
          perimeterPosM:
            (doorway.perimeterPosM + shiftM) %
            getRing(doorway.ringId).perimeterM,
        }));
        expect(computeRingRoute(from, to)).toEqual(
          computeRingRoute(pair[0], pair[1]),
        );
      }),
      PARAMETERS,
    );
  });
});

describe('getDialAngleDeg', () => {
  it.each([
    ['north', 'mk-45', 0],
    ['east', 'md-31', 90],
    ['south', 'mk-1', 180],
    ['west', 'md-320', 270],
  ])('puts the %s doorway %s within 20° of %i°', (_, id, expectedDeg) => {
    const errorDeg = Math.abs(getDialAngleDeg(getDoorway(id)) - expectedDeg);
    expect(Math.min(errorDeg, 360 - errorDeg)).toBeLessThan(20);
  });
});
