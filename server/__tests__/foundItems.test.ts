import {randomUUID} from 'node:crypto';
import {expectError, getIds, ITEM_FIELDS} from './support/apiClient';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let finder;
let viewer;

beforeEach(async () => {
  finder = await server.signIn();
  viewer = await server.signIn();
});

describe('GET /found', () => {
  it("shows another user's item without its owner's id", async () => {
    const {id, photoId} = await finder.postFound({note: 'Rack 12'});
    const expectedItem = {
      ...ITEM_FIELDS,
      id,
      photoId,
      note: 'Rack 12',
      status: 'waiting',
      createdAt: server.getTimestamp(),
      isOwn: false,
    };
    const {body} = await viewer.get('/found');
    expect(body).toEqual({items: [expectedItem], nextCursor: null});
  });

  it('lists the newest item first', async () => {
    const older = await finder.postFound();
    server.advanceClock(1);
    const newer = await finder.postFound();
    expect(getIds(await viewer.listFound())).toEqual([newer.id, older.id]);
  });

  it.each([
    {mosqueId: 'madinah'},
    {doorwayId: 'md-7'},
    {category: 'keys'},
    {mosqueId: 'madinah', doorwayId: 'md-7', category: 'keys'},
  ])('filters by %j', async filter => {
    await finder.postFound();
    const item = await finder.postFound({
      mosqueId: 'madinah',
      doorwayId: 'md-7',
      category: 'keys',
    });
    expect(getIds(await viewer.listFound(filter))).toEqual([item.id]);
  });

  it('pages through items of the same millisecond exactly once', async () => {
    const items = await Promise.all(
      Array.from({length: 5}, () => finder.postFound()),
    );
    const listedIds = getIds(await viewer.listFound({limit: 2}));
    expect(listedIds.sort()).toEqual(getIds(items).sort());
  });

  it('omits a returned item', async () => {
    const item = await finder.postFound();
    await finder.patch(`/found/${item.id}`, {status: 'returned'}).expect(200);
    expect(await viewer.listFound()).toEqual([]);
  });

  it("lists only the caller's items, in any status, for owner=me", async () => {
    await viewer.postFound();
    const item = await finder.postFound();
    await finder.patch(`/found/${item.id}`, {status: 'returned'}).expect(200);
    expect(await finder.listFound({owner: 'me'})).toEqual([
      {...item, status: 'returned'},
    ]);
  });
});

describe('GET /found/:id', () => {
  it("returns another user's item", async () => {
    const item = await finder.postFound({note: 'الرف 12'});
    await viewer.get(`/found/${item.id}`).expect(200, {...item, isOwn: false});
  });

  it('still returns an item that was returned to its owner', async () => {
    const item = await finder.postFound();
    await finder.patch(`/found/${item.id}`, {status: 'returned'}).expect(200);
    const {body} = await viewer.get(`/found/${item.id}`);
    expect(body.status).toBe('returned');
  });
});

describe('POST /found', () => {
  it.each([
    '👟'.repeat(140),
    'first line\nsecond line',
    `'); DROP TABLE users; -- <b>"\\ $1`,
  ])('stores a note as plain text (%#)', async note => {
    const item = await finder.postFound({note});
    expect(await viewer.listFound()).toMatchObject([{id: item.id, note}]);
  });

  it('returns the stored item unchanged for a repeated id', async () => {
    const item = await finder.postFound();
    await finder.post('/found', {...item, colour: 'red'}).expect(200, item);
  });

  it('creates one item from concurrent requests with one id', async () => {
    const input = {
      ...ITEM_FIELDS,
      id: randomUUID(),
      photoId: await finder.uploadPhoto(),
    };
    const responses = await Promise.all(
      [1, 2, 3].map(() => finder.post('/found', input)),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 201]);
  });

  it('does not recreate a deleted item for a repeated id', async () => {
    const item = await finder.postFound();
    await finder.delete(`/found/${item.id}`).expect(204);
    await finder.post('/found', item).expect(200, {...item, status: 'removed'});
    expect(await finder.listFound({owner: 'me'})).toEqual([]);
  });
});

describe('PATCH /found/:id', () => {
  it('changes only the given fields', async () => {
    const item = await finder.postFound({note: 'Rack 12'});
    await finder.patch(`/found/${item.id}`, {colour: 'red'}).expect(200);
    expect(await finder.listFound()).toEqual([{...item, colour: 'red'}]);
  });

  it('answers 404 for a deleted item', async () => {
    const item = await finder.postFound();
    await finder.delete(`/found/${item.id}`).expect(204);
    expectError(
      await finder.patch(`/found/${item.id}`, {status: 'waiting'}),
      404,
      'notFound',
    );
  });
});

describe('DELETE /found/:id', () => {
  it("removes the item from another user's feed", async () => {
    const item = await finder.postFound();
    expect(getIds(await viewer.listFound())).toEqual([item.id]);
    await finder.delete(`/found/${item.id}`).expect(204);
    expect(await viewer.listFound()).toEqual([]);
  });

  it('erases the note', async () => {
    const item = await finder.postFound({note: 'Rack 12'});
    await finder.delete(`/found/${item.id}`).expect(204);
    expect(await server.listRows('found_items')).toMatchObject([{note: ''}]);
  });

  it('deletes the photo files', async () => {
    const item = await finder.postFound();
    await finder.delete(`/found/${item.id}`).expect(204);
    expect(await server.listPhotoFiles()).toEqual([]);
  });

  it.each(['get', 'delete'])('makes a later %s answer 404', async method => {
    const item = await finder.postFound();
    await finder.delete(`/found/${item.id}`).expect(204);
    expectError(
      await finder.send(method, `/found/${item.id}`),
      404,
      'notFound',
    );
  });
});
