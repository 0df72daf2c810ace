import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {createTestStorage} from '../../dev/server/createTestStorage';
import {replaceDatabaseName} from '../../dev/server/databaseAdmin';
import {startServerProcess} from '../../dev/server/startServerProcess';
import {expectError, ITEM_FIELDS, signIn} from './support/apiClient';
import {createAppStoreSigner} from './support/appStoreSigner';
import {
  pauseItemCommits,
  setConnectionsAllowed,
  terminateServerConnections,
} from './support/databaseFaults';
import {waitUntil} from './support/waitUntil';

let storage;
const servers = [];

beforeAll(async () => {
  storage = await createTestStorage();
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.stop('SIGKILL')));
  await storage.remove();
});

async function startServer(environment = {}) {
  const logPath = path.join(storage.directory, `${randomUUID()}.log`);
  const server = await startServerProcess({
    environment: {...storage.environment, ...environment},
    logPath,
  });
  servers.push(server);
  return {...server, readLog: () => readFile(logPath, 'utf8')};
}

it.each([
  ['DATABASE_URL', ''],
  ['PHOTO_DIRECTORY', 'package.json'],
  ['PLAY_PUBLIC_KEY', 'AAAA'],
])('exits and names %s when its value is %j', async (name, value) => {
  await expect(startServer({[name]: value})).rejects.toThrow(
    new RegExp(`exited with code 1.*Invalid configuration. ${name}`, 's'),
  );
});

it('exits and names DATABASE_URL when the database does not exist', async () => {
  const DATABASE_URL = replaceDatabaseName(
    storage.environment.DATABASE_URL,
    'gate_finder_absent',
  );
  await expect(startServer({DATABASE_URL})).rejects.toThrow(
    /exited with code 1.*Invalid configuration. DATABASE_URL.*gate_finder_absent/s,
  );
});

it('verifies a receipt with the root at APP_STORE_ROOT_CERTIFICATE_PATH', async () => {
  const {rootDer, createReceipt} = await createAppStoreSigner();
  const rootPath = path.join(storage.directory, 'root.cer');
  await writeFile(rootPath, rootDer);
  const server = await startServer({APP_STORE_ROOT_CERTIFICATE_PATH: rootPath});
  const user = await signIn(server.url);
  const {body} = await user.verifyReceipt('ios', await createReceipt());
  expect(body).toEqual({isPro: true});
});

it('finishes a request in flight before it exits on SIGTERM', async () => {
  const server = await startServer();
  const user = await signIn(server.url);
  const pause = await pauseItemCommits(storage.environment.DATABASE_URL);
  const pendingPost = user.postFound();
  await pause.waitForBlockedRequests(1);

  const exitCode = server.stop('SIGTERM');
  await waitUntil(async () =>
    (await server.readLog()).includes('shutting down'),
  );
  await pause.resume();

  expect((await pendingPost).status).toBe('waiting');
  expect(await exitCode).toBe(0);
});

describe('with only the required configuration', () => {
  let server;
  let user;

  beforeAll(async () => {
    server = await startServer();
    user = await signIn(server.url);
  });

  it.each(['ios', 'android'])(
    'answers 503 for an %s receipt',
    async platform => {
      expectError(
        await user.verifyReceipt(platform, 'dev-1'),
        503,
        'storeNotConfigured',
      );
    },
  );

  it('logs requests without secrets, receipts or photo ids', async () => {
    const photoId = await user.uploadPhoto();
    await user.verifyReceipt('ios', 'private-receipt');
    await user.get(`/photos/${photoId}`).expect(200);
    await waitUntil(async () =>
      (await server.readLog()).includes('"route":"/photos/:id"'),
    );
    const secrets = [
      user.token,
      user.installSecret,
      photoId,
      'private-receipt',
    ];
    expect(await server.readLog()).not.toMatch(new RegExp(secrets.join('|')));
  });

  it('logs a request that the client abandoned', async () => {
    const photoId = await user.uploadPhoto();
    const pause = await pauseItemCommits(storage.environment.DATABASE_URL);
    const request = user.post('/found', {...ITEM_FIELDS, photoId});
    request.end(() => {});
    await pause.waitForBlockedRequests(1);
    request.abort();
    await waitUntil(async () =>
      (await server.readLog()).includes('Request aborted'),
    ).finally(pause.resume);
    expect(await server.readLog()).toMatch(
      /"route":"\/found","durationMs":\d+,"msg":"Request aborted"/,
    );
  });

  it('fails /health only while the database is unreachable', async () => {
    const databaseUrl = storage.environment.DATABASE_URL;
    await setConnectionsAllowed(databaseUrl, false);
    await terminateServerConnections(databaseUrl);
    const outageResponse = await user.get('/health');
    await setConnectionsAllowed(databaseUrl, true);
    expectError(outageResponse, 503, 'serviceUnavailable');
    await waitUntil(async () => (await user.get('/health')).ok);
  });

  it("runs the operator's command", async () => {
    const {stdout} = await promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', 'src/moderation/main.ts', 'list'],
      {
        cwd: path.join(__dirname, '..'),
        env: {...process.env, ...storage.environment},
      },
    );
    expect(stdout).toBe('No reported items\n');
  });
});
