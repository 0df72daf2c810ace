import {randomUUID} from 'node:crypto';
import {runModerationCommand} from '../src/moderation/commands';
import {expectError, getIds} from './support/apiClient';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let poster;
let viewer;
let otherViewer;
let item;

beforeEach(async () => {
  poster = await server.signIn();
  viewer = await server.signInPro();
  otherViewer = await server.signIn();
  await viewer.postLost();
  item = await poster.postFound();
});

function runCommand(...commandArguments) {
  return runModerationCommand(server.context, commandArguments);
}

function reportItem(user) {
  return user.post(`/found/${item.id}/reports`, {reason: 'spam'});
}

function blockPoster(user) {
  return user.post('/users/me/blocks', {foundItemId: item.id});
}

describe.each([
  ['a report', reportItem],
  ['a block', blockPoster],
])('%s', (_name, sendRequest) => {
  beforeEach(() => sendRequest(viewer).expect(204));

  it("hides the item from the caller's feed", async () => {
    expect(await viewer.listFound()).toEqual([]);
  });

  it("hides the item from the caller's alerts", async () => {
    expect(await viewer.listAlerts()).toEqual([]);
  });

  it("hides the item's page from the caller", async () => {
    expectError(await viewer.get(`/found/${item.id}`), 404, 'notFound');
  });

  it('leaves the item visible to others', async () => {
    expect(getIds(await otherViewer.listFound())).toEqual([item.id]);
  });

  it('can be repeated', async () => {
    await sendRequest(viewer).expect(204);
  });

  it("is rejected for the caller's own item", async () => {
    expectError(await sendRequest(poster), 400, 'invalidRequest');
  });
});

it("raises no alert for a blocked poster's later item", async () => {
  await blockPoster(viewer).expect(204);
  await poster.postFound();
  expect(await viewer.listAlerts()).toEqual([]);
});

describe("the operator's command", () => {
  it('lists a reported item with its number of reporters', async () => {
    await poster.postFound();
    await Promise.all([viewer, viewer, otherViewer].map(reportItem));
    expect(JSON.parse(await runCommand('list'))).toMatchObject({
      id: item.id,
      reportCount: 2,
      reasons: ['spam'],
      photoPath: `/photos/${item.photoId}`,
    });
  });

  it.each(['dismiss', 'remove', 'ban'])(
    'no longer lists an item after %s',
    async command => {
      await reportItem(viewer).expect(204);
      await runCommand(command, item.id);
      expect(await runCommand('list')).toBe('No reported items');
    },
  );

  it('removes only the named item from the feed', async () => {
    const otherItem = await poster.postFound();
    await runCommand('remove', item.id);
    expect(getIds(await viewer.listFound())).toEqual([otherItem.id]);
  });

  it("withdraws a removed item's alert", async () => {
    await runCommand('remove', item.id);
    expect(await viewer.listAlerts()).toEqual([]);
  });

  it("stops serving a removed item's photo", async () => {
    await runCommand('remove', item.id);
    expectError(await viewer.get(`/photos/${item.photoId}`), 404, 'notFound');
  });

  it('prevents the poster from restoring a removed item', async () => {
    await runCommand('remove', item.id);
    expectError(
      await poster.patch(`/found/${item.id}`, {status: 'waiting'}),
      409,
      'itemRemoved',
    );
  });

  it('fails for an unknown id', async () => {
    await expect(runCommand('ban', randomUUID())).rejects.toThrow('not found');
  });

  it('prints its usage for a missing id', async () => {
    await expect(runCommand('remove')).rejects.toThrow('Usage:');
  });
});

describe('a banned poster', () => {
  beforeEach(async () => {
    await poster.postFound();
    await runCommand('ban', item.id);
  });

  it('loses every found item', async () => {
    expect(await viewer.listFound()).toEqual([]);
  });

  it('loses every photo file', async () => {
    expect(await server.listPhotoFiles()).toEqual([]);
  });

  it.each(['/photos', '/found'])('cannot POST %s', async path => {
    expectError(await poster.post(path), 403, 'accountBanned');
  });

  it('stays banned after deleting the account and signing in again', async () => {
    await poster.delete('/users/me').expect(204);
    const newAccount = await server.signIn(poster.installSecret);
    expectError(await newAccount.post('/found'), 403, 'accountBanned');
  });
});
