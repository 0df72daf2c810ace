import {once} from 'node:events';
import {createServer} from 'node:net';
import {createTestDatabase} from '../../dev/server/createTestDatabase';
import {startDevServer} from '../../dev/server/startDevServer';
import {signIn} from './support/apiClient';
import {createTestStorage} from '../../dev/server/createTestStorage';

let storage;
let options;
let server;
let user;

beforeAll(async () => {
  storage = await createTestStorage();
  options = {
    databaseUrl: storage.environment.DATABASE_URL,
    photoDirectory: storage.environment.PHOTO_DIRECTORY,
    port: 0,
    withSamplePosts: true,
  };
  server = await startDevServer(options);
  user = await signIn(server.url);
});

afterAll(async () => {
  await server?.close();
  await storage.remove();
});

it('adds the sample posts only once', async () => {
  await (await startDevServer(options)).close();
  expect(await user.listFound()).toHaveLength(8);
});

it('serves the sample photos from a second checkout’s directory', async () => {
  const {databaseUrl, drop} = await createTestDatabase();
  await (await startDevServer({...options, databaseUrl})).close();
  const secondServer = await startDevServer({
    ...options,
    databaseUrl,
    photoDirectory: `${options.photoDirectory}/second`,
  });
  const [{photoId}] = await (await signIn(secondServer.url)).listFound();
  const {status} = await fetch(`${secondServer.url}/photos/${photoId}`, {
    method: 'HEAD',
  });
  await secondServer.close();
  await drop();
  expect(status).toBe(200);
});

it('creates a database that does not exist', async () => {
  const {databaseUrl, drop} = await createTestDatabase();
  await drop();
  const newServer = await startDevServer({
    ...options,
    databaseUrl,
    withSamplePosts: false,
  });
  const items = await (await signIn(newServer.url)).listFound();
  await newServer.close();
  await drop();
  expect(items).toEqual([]);
});

it.each([
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['https://example.com', undefined],
])(
  'answers a preflight from %s with the allowed origin %s',
  async (origin, expectedOrigin) => {
    const {headers} = await user
      .send('options', '/found')
      .set('Origin', origin);
    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  },
);

it('lets another origin load a photo', async () => {
  const [{photoId}] = await user.listFound();
  await user
    .get(`/photos/${photoId}`)
    .expect(200)
    .expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const closingServer = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(closingServer, 'listening');
  const databaseUrl = `postgres://postgres@127.0.0.1:${closingServer.address().port}/any`;
  const start = startDevServer({...options, databaseUrl}).finally(() =>
    closingServer.close(),
  );
  await expect(start).rejects.toThrow('DATABASE_URL');
});
