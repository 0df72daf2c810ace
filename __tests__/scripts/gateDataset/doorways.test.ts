import {buildAddedDoorways, buildSite, createNode} from './fixtures';

describe('reading doorways', () => {
  it('reads several gate numbers from a name', () => {
    const node = createNode(7, [0, 50], {name: '٩, 7 , 8'});
    expect(buildAddedDoorways([node])).toMatchObject([
      {id: 'md-7', gateNumbers: [7, 8, 9], hasProperName: false},
    ]);
  });

  it('groups a chain of nodes that are within 4 m of each other', () => {
    const nodes = [
      createNode(7, [0, 50], {ref: '7'}),
      createNode(9, [6, 50], {ref: '9'}),
      createNode(8, [3, 50], {ref: '8'}),
    ];
    expect(buildAddedDoorways(nodes)).toMatchObject([{gateNumbers: [7, 8, 9]}]);
  });

  it('fails, naming the nodes, on a gate number at two doorways', () => {
    const nodes = [
      createNode(7001, [0, 50], {ref: '7'}),
      createNode(7002, [20, 50], {ref: '7'}),
    ];
    expect(() => buildSite(nodes)).toThrow(
      'gateNumber=7, osmNodeIds=7001,7002',
    );
  });

  it('fails on a gate number that is repeated on the other ring', () => {
    expect(() => buildSite([createNode(7001, [0, 200], {ref: '1'})])).toThrow(
      '7001',
    );
  });

  it.each([
    ['a hotel door', createNode(7, [0, 350], {name: 'Gate 7 - Hotel'})],
    ['a closed door', createNode(7, [0, 50], {ref: '7', access: 'no'})],
    ['an unnumbered door', createNode(7, [0, 50], {})],
    [
      'a guidepost',
      createNode(7, [0, 50], {
        ref: '7',
        entrance: undefined,
        tourism: 'information',
      }),
    ],
  ])('omits %s', (_, node) => {
    expect(buildAddedDoorways([node])).toEqual([]);
  });

  it("reads the wheelchair and women's entrance badges", () => {
    const node = createNode(7, [0, 50], {
      name: 'Gate 7 - Women Entrance',
      wheelchair: 'yes',
    });
    expect(buildAddedDoorways([node])).toMatchObject([
      {isWheelchairAccessible: true, isWomenEntrance: true},
    ]);
  });

  it('fails, naming the node, on a name in one language only', () => {
    expect(() =>
      buildSite([createNode(7001, [0, 50], {name: 'Badr Gate 7'})]),
    ).toThrow('one language only: osmNodeId=7001');
  });
});

describe('corrections', () => {
  const nodes = [createNode(7001, [0, 50], {ref: '7'})];
  const reason = 'Test correction.';

  it('override a gate number', () => {
    const corrections = [{osmNodeId: 7001, gateNumbers: [45], reason}];
    expect(buildAddedDoorways(nodes, {corrections})).toMatchObject([
      {id: 'md-45'},
    ]);
  });

  it('omit a node with empty gateNumbers', () => {
    const corrections = [{osmNodeId: 7001, gateNumbers: [], reason}];
    expect(buildAddedDoorways(nodes, {corrections})).toEqual([]);
  });

  it('fail when their node has left the map', () => {
    const corrections = [{osmNodeId: 7002, gateNumbers: [], reason}];
    expect(() => buildSite(nodes, {corrections})).toThrow('osmNodeId=7002');
  });
});
