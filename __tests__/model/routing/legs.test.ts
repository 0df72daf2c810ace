import {
  computeLengthM,
  DOORWAYS,
  getDoorway,
  getMosque,
  getRing,
  getRingDoorways,
  interpolatePoint,
  isOnWalkableSide,
  projectOntoPolygon,
  RINGS,
  toPoint,
  type MosqueId,
} from '@gate-finder/common/gates';
import {getMappedOutline} from '../../../benchmarks/walks/mappedOutlines';
import routing from '../../../common/gates/routing.json';
import {computeRingRoute} from '../../../src/model/ringRoute';
import {computeLegs, sumDistanceM} from '../../../src/model/routing/legs';
import {isThroughMadinahGap} from '../../../src/model/routing/madinahGap';

/** Points along every link, about 5 m apart. */
function sampleLinks(mosqueId: MosqueId) {
  return routing.links
    .filter(([fromIndex]) => DOORWAYS[fromIndex].mosqueId === mosqueId)
    .flatMap(link => {
      const [from, to] = link.map(index =>
        toPoint(getMosque(mosqueId), DOORWAYS[index]),
      );
      const length = Math.ceil(computeLengthM(from, to) / 5);
      return Array.from({length}, (_, index) =>
        interpolatePoint(from, to, index / length),
      );
    });
}

describe('computeLegs', () => {
  it.each(RINGS.filter(({kind}) => kind === 'building'))(
    'never leaves $id between two of its doorways',
    ({id}) => {
      const doorways = getRingDoorways(id);
      const legs = doorways.flatMap(from =>
        doorways.flatMap(to => computeLegs(from, to)),
      );
      expect(legs.filter(leg => leg.kind !== 'ring')).toEqual([]);
    },
  );

  it('cuts across the courtyard and around the building', () => {
    expect(
      computeLegs(getDoorway('md-301'), getDoorway('md-332')),
    ).toMatchObject([
      {kind: 'openGround'},
      {kind: 'ring', ringId: 'madinah-building'},
      {kind: 'openGround'},
    ]);
  });

  it('follows the fence where it is straight', () => {
    expect(
      computeLegs(getDoorway('md-317'), getDoorway('md-325')),
    ).toMatchObject([{kind: 'ring', direction: 'clockwise'}]);
  });

  it('is never longer than the walk along the fence', () => {
    const doorways = getRingDoorways('madinah-courtyard');
    const excessesM = doorways.flatMap(from =>
      doorways.map(
        to =>
          sumDistanceM(computeLegs(from, to)) -
          computeRingRoute(from, to).distanceM,
      ),
    );
    expect(Math.max(...excessesM)).toBe(0);
  });
});

describe('links', () => {
  // Six doorways of the expansion are mapped about 10 m behind its wall.
  it.each([
    ['makkah-main', 1],
    ['makkah-expansion', 11],
    ['madinah-building', 1],
    ['madinah-courtyard', 1],
  ] as const)(
    'go behind the outline of %s by less than %i m',
    (ringId, maxDepthM) => {
      const ring = getRing(ringId);
      const outline = getMappedOutline(ring.id);
      const depthsM = sampleLinks(ring.mosqueId)
        .filter(point => !isOnWalkableSide(point, ring, outline))
        .map(point => projectOntoPolygon(point, outline).offsetM);
      expect(Math.max(...depthsM)).toBeLessThan(maxDepthM);
    },
  );
});

describe('isThroughMadinahGap', () => {
  it.each([
    ['md-33', 'md-37', true],
    ['md-38', 'md-31', true],
    ['md-357', 'md-359', true],
    ['md-363', 'md-344', true],
    ['md-31', 'md-33', false],
    ['md-1', 'md-37', false],
    ['md-301', 'md-332', false],
    ['mk-79', 'mk-62', false],
  ])('from %s to %s is %s', (fromId, toId, expected) => {
    expect(
      computeLegs(getDoorway(fromId), getDoorway(toId)).some(
        isThroughMadinahGap,
      ),
    ).toBe(expected);
  });

  it('needs to check no link, because none passes the gap', () => {
    const gapPoint = {x: 194, y: -109};
    const samples = sampleLinks('madinah').filter(
      point => computeLengthM(point, gapPoint) < 4,
    );
    expect(samples).toEqual([]);
  });
});
