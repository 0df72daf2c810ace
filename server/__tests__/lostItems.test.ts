import {MAX_OPEN_LOST_ITEMS} from '@gate-finder/common/api';
import {expectError, LOST_FIELDS} from './support/apiClient';
import {MINUTE_MS, setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.signIn();
  await owner.verifyReceipt('ios', 'dev-purchase').expect(200);
});

describe('POST /lost', () => {
  it('rejects a free account', async () => {
    const freeUser = await server.signIn();
    expectError(
      await freeUser.post('/lost', LOST_FIELDS),
      403,
      'entitlementRequired',
    );
  });

  it('accepts an item with no doorway', async () => {
    expect((await owner.postLost({doorwayId: undefined})).doorwayId).toBeNull();
  });

  it('converts lostAt to UTC', async () => {
    const item = await owner.postLost({lostAt: '2025-06-01T12:00:00+03:00'});
    expect(item.lostAt).toBe('2025-06-01T09:00:00.000Z');
  });

  it('stores the server time when the phone clock is 5 minutes fast', async () => {
    const item = await owner.postLost({
      lostAt: server.getTimestamp(5 * MINUTE_MS),
    });
    expect(item.lostAt).toBe(server.getTimestamp());
  });

  it('returns the stored item unchanged for a repeated id', async () => {
    const item = await owner.postLost();
    await owner.post('/lost', {...item, colour: 'red'}).expect(200, item);
  });

  it('does not recreate a deleted item for a repeated id', async () => {
    const item = await owner.postLost();
    await owner.delete(`/lost/${item.id}`).expect(204);
    await owner.post('/lost', item).expect(200, {...item, status: 'closed'});
    expect(await owner.listLost()).toEqual([]);
  });

  it('limits the number of open items', async () => {
    await Promise.all(
      Array.from({length: MAX_OPEN_LOST_ITEMS}, () => owner.postLost()),
    );
    expectError(
      await owner.post('/lost', LOST_FIELDS),
      409,
      'tooManyLostItems',
    );
  });
});

it('pages through lost items, newest first', async () => {
  const older = await owner.postLost();
  server.advanceClock(1);
  const newer = await owner.postLost();
  expect(await owner.listLost({limit: 1})).toEqual([newer, older]);
});

it('changes only the fields given in a PATCH', async () => {
  const item = await owner.postLost({description: 'Size 42'});
  await owner.patch(`/lost/${item.id}`, {colour: 'red'}).expect(200);
  expect(await owner.listLost()).toEqual([{...item, colour: 'red'}]);
});

it('erases the description of a deleted item', async () => {
  const item = await owner.postLost({description: 'Size 42'});
  await owner.delete(`/lost/${item.id}`).expect(204);
  expect(await server.listRows('lost_items')).toMatchObject([
    {description: ''},
  ]);
});

describe('after the purchase moves to another account', () => {
  let item;

  beforeEach(async () => {
    item = await owner.postLost();
    const newAccount = await server.signIn();
    await newAccount
      .verifyReceipt('ios', 'dev-purchase')
      .expect(200, {isPro: true});
  });

  it('rejects an edit of an open item', async () => {
    expectError(
      await owner.patch(`/lost/${item.id}`, {colour: 'red'}),
      403,
      'entitlementRequired',
    );
  });

  it('allows resolving the item', async () => {
    await owner
      .patch(`/lost/${item.id}`, {status: 'found'})
      .expect(200, {...item, status: 'found'});
  });

  it('allows deleting the item', async () => {
    await owner.delete(`/lost/${item.id}`).expect(204);
  });
});
