import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {createPlaySigner} from '../../dev/server/createPlaySigner';
import {createTestStorage} from '../../dev/server/createTestStorage';
import {startServerProcess} from '../../dev/server/startServerProcess';
import {
  createClient,
  getIds,
  ITEM_FIELDS,
  LOST_FIELDS,
  signIn,
} from './support/apiClient';
import {
  pauseItemCommits,
  terminateServerConnections,
} from './support/databaseFaults';
import {createImage} from './support/images';
import {waitUntil} from './support/waitUntil';

const FINDER_COUNT = 8;
const POSTS_PER_FINDER = 15;
const OWNER_COUNT = 3;
const POSTS_PER_OWNER = 15;

const playSigner = createPlaySigner();
const servers = [];
const acknowledgedFoundItems = [];
const acknowledgedLostItems = [];
const failureCounts = {connectionErrors: 0, serverErrors: 0};
let attemptCount = 0;
let storage;
let owners;

async function startServer(index) {
  servers[index] = await startServerProcess({
    environment: {
      ...storage.environment,
      PLAY_PUBLIC_KEY: playSigner.publicKey,
    },
    logPath: path.join(storage.directory, `${index}.log`),
  });
}

/** Retries as the app does, against both processes in turn. Returns the body. */
async function sendWithRetry(user, sendRequest) {
  let response;
  await waitUntil(async () => {
    const {url} = servers[attemptCount++ % servers.length];
    response = await sendRequest(createClient(url, user.token)).catch(
      () => null,
    );
    if (!response) {
      failureCounts.connectionErrors += 1;
    } else if (response.serverError) {
      failureCounts.serverErrors += 1;
    }
    return response && !response.serverError;
  });
  expect(response.body.error).toBeUndefined();
  return response.body;
}

async function postFoundItems(user) {
  const jpeg = await createImage().jpeg().toBuffer();
  for (let index = 0; index < POSTS_PER_FINDER; index += 1) {
    const {photoId} = await sendWithRetry(user, client =>
      client.sendPhoto(jpeg),
    );
    const input = {...ITEM_FIELDS, id: randomUUID(), photoId};
    await sendWithRetry(user, client => client.post('/found', input));
    acknowledgedFoundItems.push(input);
  }
}

async function postLostItems(user) {
  const receipt = playSigner.createReceipt();
  await sendWithRetry(user, client => client.verifyReceipt('android', receipt));
  for (let index = 0; index < POSTS_PER_OWNER; index += 1) {
    const input = {...LOST_FIELDS, id: randomUUID()};
    await sendWithRetry(user, client => client.post('/lost', input));
    acknowledgedLostItems.push(input);
  }
}

async function injectFaults() {
  const databaseUrl = storage.environment.DATABASE_URL;
  await waitUntil(() => acknowledgedFoundItems.length >= 15);
  await servers[1].stop('SIGKILL');

  await waitUntil(() => acknowledgedFoundItems.length >= 30);
  await terminateServerConnections(databaseUrl);

  // The second time, transactions are certain to be open.
  await waitUntil(() => acknowledgedFoundItems.length >= 45);
  const pause = await pauseItemCommits(databaseUrl);
  await pause.waitForBlockedRequests(2);
  await terminateServerConnections(databaseUrl);
  await pause.resume();
}

function signInUsers(userCount) {
  return Promise.all(
    Array.from({length: userCount}, () => signIn(servers[0].url)),
  );
}

describe('two processes under load, with one killed and the connections dropped', () => {
  beforeAll(async () => {
    storage = await createTestStorage();
    await Promise.all([startServer(0), startServer(1)]);
    const finders = await signInUsers(FINDER_COUNT);
    owners = await signInUsers(OWNER_COUNT);
    await Promise.all([
      ...finders.map(postFoundItems),
      ...owners.map(postLostItems),
      injectFaults(),
    ]);
  });

  afterAll(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await storage.remove();
  });

  it('exposed the clients to both kinds of failure', () => {
    expect(failureCounts.connectionErrors).toBeGreaterThan(0);
    expect(failureCounts.serverErrors).toBeGreaterThan(0);
  });

  it('keeps each acknowledged found item exactly once', async () => {
    const items = await owners[0].listFound();
    expect(getIds(items).sort()).toEqual(getIds(acknowledgedFoundItems).sort());
  });

  it('keeps each acknowledged lost item exactly once', async () => {
    const items = await Promise.all(owners.map(owner => owner.listLost()));
    expect(getIds(items.flat()).sort()).toEqual(
      getIds(acknowledgedLostItems).sort(),
    );
  });

  it('serves the photos that either process stored', async () => {
    for (const {photoId} of acknowledgedFoundItems) {
      await owners[0].get(`/photos/${photoId}`).expect(200);
    }
  });

  it('has exactly one alert for each lost and found pair', async () => {
    const alerts = await Promise.all(
      owners.map(owner => owner.listAlerts({limit: 100})),
    );
    const actualPairs = alerts
      .flat()
      .map(alert => `${alert.lostItemId} ${alert.foundItemId}`);
    const expectedPairs = acknowledgedLostItems.flatMap(lost =>
      acknowledgedFoundItems.map(found => `${lost.id} ${found.id}`),
    );
    expect(actualPairs.sort()).toEqual(expectedPairs.sort());
  });
});
