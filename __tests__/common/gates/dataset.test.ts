import {
  DATASET_VERSION,
  DOORWAYS,
  getDoorway,
  getRingDoorways,
  RINGS,
} from '@gate-finder/common/gates';
import routing from '../../../common/gates/routing.json';

describe('gate dataset', () => {
  it.each([
    ['makkah-main', 53, 57],
    ['makkah-expansion', 78, 78],
    ['madinah-building', 22, 37],
    ['madinah-courtyard', 50, 68],
  ] as const)(
    '%s has %i doorways and %i gate numbers',
    (ringId, doorwayCount, gateNumberCount) => {
      const doorways = getRingDoorways(ringId);
      expect(doorways).toHaveLength(doorwayCount);
      expect(doorways.flatMap(({gateNumbers}) => gateNumbers)).toHaveLength(
        gateNumberCount,
      );
    },
  );

  it.each(RINGS)('$id lists its doorways in ringIndex order', ({id}) => {
    const doorways = getRingDoorways(id);
    expect(doorways.map(({ringIndex}) => ringIndex)).toEqual([
      ...doorways.keys(),
    ]);
  });

  it.each(RINGS)('$id has strictly increasing perimeter positions', ring => {
    const positionsM = [
      ...getRingDoorways(ring.id).map(doorway => doorway.perimeterPosM),
      ring.perimeterM,
    ];
    expect(positionsM).toEqual([...new Set(positionsM)].sort((a, b) => a - b));
  });

  it.each([
    ['mk-79', 'King Fahd Gate', 'باب الملك فهد'],
    ['mk-84', 'Gate 84', 'باب 84'],
    ['mk-81', 'Gates 81, 82, 83', 'الأبواب 81، 82، 83'],
    ['md-310', 'Gates 310, 311', 'البابان 310، 311'],
  ])('names %s "%s"', (id, nameEn, nameAr) => {
    expect(getDoorway(id)).toMatchObject({nameEn, nameAr});
  });

  it('has no digits or foreign letters in a proper name', () => {
    for (const doorway of DOORWAYS.filter(({hasProperName}) => hasProperName)) {
      expect(doorway.nameAr).toMatch(/^باب( [ء-ي]+)+$/);
      expect(doorway.nameEn).toMatch(/^([A-Za-z-]+ )+Gate$/);
    }
  });

  it("marks Makkah's five main gates", () => {
    const ids = DOORWAYS.filter(({isMainGate}) => isMainGate).map(({id}) => id);
    expect(ids.sort()).toEqual(['mk-1', 'mk-100', 'mk-45', 'mk-62', 'mk-79']);
  });

  it('ships the routing table that was built with it', () => {
    expect(routing.datasetVersion).toBe(DATASET_VERSION);
  });
});
