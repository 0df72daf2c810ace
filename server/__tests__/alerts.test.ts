import {getIds} from './support/apiClient';
import {pauseItemCommits} from './support/databaseFaults';
import {MINUTE_MS, setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let owner;
let finder;
let lost;

beforeEach(async () => {
  owner = await server.signInPro();
  finder = await server.signIn();
  lost = await owner.postLost();
});

function postFoundNextMinute(fields?) {
  server.advanceClock(MINUTE_MS);
  return finder.postFound(fields);
}

async function listFoundItemIds(query) {
  return (await owner.listAlerts(query)).map(alert => alert.foundItemId);
}

describe('GET /alerts', () => {
  it('lists alerts at or after since, newest first', async () => {
    await postFoundNextMinute();
    const second = await postFoundNextMinute();
    const third = await postFoundNextMinute();
    expect(await listFoundItemIds({since: second.createdAt})).toEqual([
      third.id,
      second.id,
    ]);
  });

  it('dates an alert by its match and not by its found item', async () => {
    const bag = await finder.postFound({category: 'bag'});
    server.advanceClock(60 * MINUTE_MS);
    await owner.postLost({category: 'bag'});
    expect(await listFoundItemIds({since: server.getTimestamp()})).toEqual([
      bag.id,
    ]);
  });

  it('returns an alert that committed after the previous poll', async () => {
    const pause = await pauseItemCommits(server.context.config.DATABASE_URL);
    const pendingPost = finder.postFound();
    await pause.waitForBlockedRequests(1);
    server.advanceClock(30_000);
    const {body: emptyPoll} = await owner.get('/alerts');
    await pause.resume();
    const found = await pendingPost;

    expect(emptyPoll.items).toEqual([]);
    expect(await listFoundItemIds({since: emptyPoll.nextSince})).toEqual([
      found.id,
    ]);
  });

  it('pages through alerts of the same millisecond exactly once', async () => {
    const items = await Promise.all(
      Array.from({length: 25}, () => finder.postFound()),
    );
    const listedIds = await listFoundItemIds({since: server.getTimestamp()});
    expect(listedIds.sort()).toEqual(getIds(items).sort());
  });

  it('merges the alerts of several lost items across pages', async () => {
    await owner.postLost({category: 'bag'});
    const expectedIds = [];
    for (const category of ['shoes', 'bag', 'bag', 'shoes', 'bag']) {
      expectedIds.unshift((await postFoundNextMinute({category})).id);
    }
    expect(await listFoundItemIds({limit: 1})).toEqual(expectedIds);
  });

  it.each([1, 20])(
    'sorts the matches of lostItemId by score, then newest (limit=%i)',
    async limit => {
      const olderNear = await postFoundNextMinute();
      const olderDistant = await postFoundNextMinute({doorwayId: 'mk-1'});
      const newerNear = await postFoundNextMinute();
      const newerDistant = await postFoundNextMinute({doorwayId: 'mk-1'});
      const {id: lostItemId} = await owner.postLost();
      expect(await listFoundItemIds({lostItemId, limit})).toEqual(
        getIds([newerNear, olderNear, newerDistant, olderDistant]),
      );
    },
  );
});

describe('marking alerts seen', () => {
  beforeEach(async () => {
    await finder.postFound();
    await finder.postFound();
  });

  it('updates one alert', async () => {
    const [alert] = await owner.listAlerts();
    await owner
      .patch(`/alerts/${alert.id}`, {seen: true})
      .expect(200, {...alert, seen: true});
    expect(await owner.listLost()).toMatchObject([
      {matchCount: 2, unseenMatchCount: 1},
    ]);
  });

  it('updates every alert of one lost item', async () => {
    server.advanceClock(1);
    await owner.postLost();
    await owner.patch(`/lost/${lost.id}/alerts`, {seen: true}).expect(204);
    expect(await owner.listLost()).toMatchObject([
      {unseenMatchCount: 2},
      {id: lost.id, unseenMatchCount: 0},
    ]);
  });
});
