import {
  buildAddedDoorways,
  BUILDING_WAY_ID,
  buildSite,
  createNode,
  createSquare,
  createWay,
} from './fixtures';

const SQUARE = createSquare(50);

function listLinks(nodes: object[]) {
  const {dataset, routing} = buildSite(nodes);
  return routing.links.map(link =>
    link.map(index => dataset.doorways[index].id),
  );
}

describe('rings', () => {
  it('measures the perimeter clockwise from the lowest gate number', () => {
    const nodes = [
      createNode(2, [50, 0], {ref: '2'}),
      createNode(3, [-50, 0], {ref: '3'}),
    ];
    expect(buildAddedDoorways(nodes)).toMatchObject([
      {id: 'md-3', ringIndex: 1, perimeterPosM: expect.closeTo(100, 0)},
      {id: 'md-2', ringIndex: 2, perimeterPosM: expect.closeTo(300, 0)},
    ]);
  });

  it('joins an outline from ways that run in opposite directions', () => {
    const buildingWays = [
      createWay(BUILDING_WAY_ID, SQUARE.slice(0, 3)),
      createWay(2, SQUARE.slice(2).reverse()),
    ];
    expect(
      buildSite([], {buildingWays}).dataset.rings[0].perimeterM,
    ).toBeCloseTo(400, 0);
  });

  it('fails, naming the way, on an outline that is not closed', () => {
    const buildingWays = [createWay(BUILDING_WAY_ID, SQUARE.slice(0, 3))];
    expect(() => buildSite([], {buildingWays})).toThrow(
      `not closed: wayId=${BUILDING_WAY_ID}`,
    );
  });

  it('fails, naming the ways, on an outline that branches', () => {
    const buildingWays = [
      createWay(BUILDING_WAY_ID, SQUARE.slice(0, 3)),
      createWay(2, SQUARE.slice(2)),
      createWay(3, [SQUARE[2], SQUARE[0]]),
    ];
    expect(() => buildSite([], {buildingWays})).toThrow('wayIds=2,3');
  });

  it('leaves a recess out of the perimeter', () => {
    const recess = [
      [5, 50],
      [5, 20],
      [-5, 20],
      [-5, 50],
    ];
    const buildingWays = [
      createWay(BUILDING_WAY_ID, [
        ...SQUARE.slice(0, 3),
        ...recess,
        ...SQUARE.slice(3),
      ]),
    ];
    expect(
      buildSite([], {buildingWays}).dataset.rings[0].perimeterM,
    ).toBeCloseTo(400, 0);
  });

  it('separates doorways that project onto the same point', () => {
    const [first, second] = buildAddedDoorways([
      createNode(2, [0, 50], {ref: '2'}),
      createNode(3, [0, 58], {ref: '3'}),
    ]);
    expect(second.perimeterPosM).toBeGreaterThan(first.perimeterPosM);
  });
});

describe('links', () => {
  it('join a door to the fence gate that it faces', () => {
    expect(listLinks([])).toContainEqual(['md-1', 'md-301']);
  });

  it('cut a corner of the fence', () => {
    expect(listLinks([createNode(302, [200, 0], {ref: '302'})])).toContainEqual(
      ['md-301', 'md-302'],
    );
  });

  it('do not cross the building', () => {
    expect(
      listLinks([createNode(302, [0, 200], {ref: '302'})]).flat(),
    ).not.toContain('md-302');
  });
});
