import {
  getDoorway,
  getDoorwayAtOffset,
  getRingDoorways,
} from '@gate-finder/common/gates';
import {pauseItemCommits} from './support/databaseFaults';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let owner;
let finder;

beforeEach(async () => {
  owner = await server.signInPro();
  finder = await server.signIn();
});

/** The doorway `indexOffset` steps clockwise from the default one. */
function selectDoorway(indexOffset) {
  return {doorwayId: getDoorwayAtOffset(getDoorway('mk-79'), indexOffset).id};
}

async function listScores() {
  return (await owner.listAlerts()).map(alert => alert.score);
}

it('alerts the owner to black shoes at an adjacent gate', async () => {
  const lost = await owner.postLost({category: 'shoes', colour: 'black'});
  const found = await finder.postFound({
    category: 'shoes',
    colour: 'black',
    ...selectDoorway(1),
  });
  const {body} = await owner.get('/alerts');
  expect(body.items).toEqual([
    {
      id: expect.any(String),
      lostItemId: lost.id,
      foundItemId: found.id,
      score: 1,
      seen: false,
      createdAt: server.getTimestamp(),
      foundItem: {...found, isOwn: false},
    },
  ]);
});

const mainRing = getRingDoorways('makkah-main');
const expansionRing = getRingDoorways('makkah-expansion');

describe.each([
  ['the same colour and gate', {}, {}, [1]],
  ['the next gate clockwise', {}, selectDoorway(1), [1]],
  ['the next gate counter-clockwise', {}, selectDoorway(-1), [1]],
  [
    'the first and last gate of a ring',
    {doorwayId: mainRing[0].id},
    {doorwayId: mainRing.at(-1).id},
    [1],
  ],
  ['a gate two steps away', {}, selectDoorway(2), [0.8]],
  [
    'the next ringIndex on another ring',
    {doorwayId: mainRing[0].id},
    {doorwayId: expansionRing[1].id},
    [0.8],
  ],
  ['a lost item with no gate', {doorwayId: null}, {}, [0.8]],
  ['another colour at the same gate (0.7)', {}, {colour: 'red'}, []],
  [
    'another colour at a distant gate (0.5)',
    {},
    {colour: 'red', ...selectDoorway(5)},
    [],
  ],
  ['another category', {}, {category: 'bag'}, []],
  ['the other mosque', {}, {mosqueId: 'madinah', doorwayId: 'md-7'}, []],
])('scoring %s', (_name, lostFields, foundFields, expectedScores) => {
  it(`gives [${expectedScores}] when the lost item is first`, async () => {
    await owner.postLost(lostFields);
    await finder.postFound(foundFields);
    expect(await listScores()).toEqual(expectedScores);
  });

  it(`gives [${expectedScores}] when the found item is first`, async () => {
    await finder.postFound(foundFields);
    await owner.postLost(lostFields);
    expect(await listScores()).toEqual(expectedScores);
  });
});

it.each([
  [1, [1]],
  [0, []],
  [-1, []],
])(
  'scores an item found %i ms after lostAt as %j',
  async (delayMs, expectedScores) => {
    const lostAt = server.getTimestamp(-delayMs);
    await finder.postFound();
    server.advanceClock(1000);
    await owner.postLost({lostAt});
    expect(await listScores()).toEqual(expectedScores);
  },
);

it('does not alert a user to their own found item', async () => {
  await owner.postLost();
  await owner.postFound();
  expect(await listScores()).toEqual([]);
});

it('matches a lost and a found item whose transactions overlap', async () => {
  const pause = await pauseItemCommits(server.context.config.DATABASE_URL);
  const posts = Promise.all([owner.postLost(), finder.postFound()]);
  await pause.waitForBlockedRequests(2);
  await pause.resume();
  await posts;
  expect(await listScores()).toEqual([1]);
});

describe.each(['found', 'lost'])('editing the %s item', itemType => {
  const [activeStatus, resolvedStatus] =
    itemType === 'found' ? ['waiting', 'returned'] : ['open', 'found'];
  let editor;
  let path;

  beforeEach(async () => {
    const items = {
      lost: await owner.postLost(),
      found: await finder.postFound(),
    };
    editor = itemType === 'found' ? finder : owner;
    path = `/${itemType}/${items[itemType].id}`;
  });

  it('withdraws the alert when the match ends', async () => {
    await editor.patch(path, {colour: 'red'}).expect(200);
    expect(await listScores()).toEqual([]);
  });

  it('creates an alert when a match begins', async () => {
    await editor.patch(path, {category: 'bag'}).expect(200);
    await editor.patch(path, {category: 'shoes'}).expect(200);
    expect(await listScores()).toEqual([1]);
  });

  it('rescores an alert without making it new', async () => {
    const [alert] = await owner.listAlerts();
    await owner.patch(`/alerts/${alert.id}`, {seen: true}).expect(200);
    server.advanceClock(1000);
    await editor.patch(path, selectDoorway(5)).expect(200);
    expect(await owner.listAlerts()).toMatchObject([
      {id: alert.id, createdAt: alert.createdAt, seen: true, score: 0.8},
    ]);
  });

  it('withdraws the alert when the item is resolved', async () => {
    await editor.patch(path, {status: resolvedStatus}).expect(200);
    expect(await listScores()).toEqual([]);
  });

  it('alerts again when the item is reopened', async () => {
    await editor.patch(path, {status: resolvedStatus}).expect(200);
    await editor.patch(path, {status: activeStatus}).expect(200);
    expect(await listScores()).toEqual([1]);
  });

  it('withdraws the alert when the item is deleted', async () => {
    await editor.delete(path).expect(204);
    expect(await listScores()).toEqual([]);
  });
});
