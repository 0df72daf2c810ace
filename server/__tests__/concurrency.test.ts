import {randomUUID} from 'node:crypto';
import {runTransaction} from '../src/database/pool';
import {insertPhoto} from '../src/photos/queries';
import {expectError, ITEM_FIELDS} from './support/apiClient';
import {
  pauseItemCommits,
  waitForBlockedQueries,
} from './support/databaseFaults';
import {DAY_MS, setUpTestServer} from './support/testServer';

const server = setUpTestServer({environment: {DATABASE_POOL_SIZE: '1'}});

it('serves the feed while a post is blocked', async () => {
  const user = await server.signIn();
  const pause = await pauseItemCommits(server.context.config.DATABASE_URL);
  const pendingPost = user.postFound();
  await pause.waitForBlockedRequests(1);
  const response = await user.get('/found');
  await pause.resume();
  await pendingPost;
  expect(response.status).toBe(200);
});

it('answers 401 to a post whose account is deleted after authentication', async () => {
  const user = await server.signIn();
  const photoId = await user.uploadPhoto();
  const pause = await pauseItemCommits(server.context.config.DATABASE_URL);
  const earlierPost = user.postFound();
  await pause.waitForBlockedRequests(1);
  // supertest sends a request when `then` is called.
  const deletion = user.delete('/users/me').expect(204).then();
  await pause.waitForBlockedRequests(2);
  const laterPost = user.post('/found', {...ITEM_FIELDS, photoId}).then();
  await pause.waitForBlockedRequests(3);
  await pause.resume();

  await Promise.all([earlierPost, deletion]);
  expectError(await laterPost, 401, 'unauthorized');
});

it('deletes a photo whose insert overlaps the deletion of its account', async () => {
  const user = await server.signIn();
  const {matchingPool, config} = server.context;
  const expiresAt = new Date(server.getTimestamp(DAY_MS));
  let deletion;
  await runTransaction(matchingPool, async client => {
    await insertPhoto(client, {id: randomUUID(), ownerId: user.id, expiresAt});
    deletion = user.delete('/users/me').expect(204).then();
    await waitForBlockedQueries(config.DATABASE_URL, 1);
  });
  await deletion;
  expect(await server.listRows('photos')).toEqual([]);
});
