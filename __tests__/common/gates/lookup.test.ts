import {
  DOORWAYS,
  findDoorway,
  findDoorwayByGateNumber,
  getAdjacentDoorways,
  getDoorway,
  getMosqueDoorways,
} from '@gate-finder/common/gates';

describe('doorway lookup', () => {
  it('finds each doorway by every one of its gate numbers', () => {
    for (const doorway of DOORWAYS) {
      for (const gateNumber of doorway.gateNumbers) {
        expect(findDoorwayByGateNumber(doorway.mosqueId, gateNumber)).toBe(
          doorway,
        );
      }
    }
  });

  it('does not find a gate number of the other mosque', () => {
    expect(findDoorwayByGateNumber('madinah', 79)).toBeUndefined();
  });

  it.each(['mk-50', '', 'constructor'])('finds no doorway for id "%s"', id => {
    expect(findDoorway(id)).toBeUndefined();
  });

  it('names the id when getDoorway fails', () => {
    expect(() => getDoorway('mk-50')).toThrow('doorwayId=mk-50');
  });

  it("sorts a mosque's doorways by gate number", () => {
    const gateNumbers = getMosqueDoorways('makkah').flatMap(
      doorway => doorway.gateNumbers,
    );
    expect(gateNumbers).toEqual([...gateNumbers].sort((a, b) => a - b));
  });

  it('wraps adjacency around the start of a ring', () => {
    expect(getAdjacentDoorways(getDoorway('md-1'))).toMatchObject([
      {id: 'md-41'},
      {id: 'md-2'},
    ]);
  });
});
