import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdir, readdir, rm} from 'node:fs/promises';
import {createTestStorage} from '../../../dev/server/createTestStorage';
import {fakeReceiptVerifiers} from '../../../dev/server/fakeReceiptVerifiers';
import {parseConfig} from '../../src/config';
import {closeContext, createContext} from '../../src/context';
import {createApp} from '../../src/createApp';
import {runMigrations} from '../../src/database/migrations';
import {createClient, signIn} from './apiClient';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const TABLES = [
  'alerts',
  'bans',
  'blocks',
  'entitlements',
  'found_items',
  'lost_items',
  'photos',
  'rate_limits',
  'reports',
  'revoked_purchases',
  'users',
];

/**
 * Serves the API over HTTP for one test file, on a database of its own that is
 * emptied before each test. Its clock moves only through `advanceClock`.
 */
export function setUpTestServer({
  environment = {},
  getReceiptVerifiers = async () => fakeReceiptVerifiers,
} = {}) {
  let storage;
  let httpServer;
  let nowMs;

  const server = {
    url: '',
    context: undefined,
    anonymous: undefined,
    signIn: (installSecret?) => signIn(server.url, installSecret),
    async signInPro() {
      const user = await server.signIn();
      await user.verifyReceipt('ios', `dev-${randomUUID()}`).expect(200);
      return user;
    },
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    getTimestamp: (offsetMs = 0) => new Date(nowMs + offsetMs).toISOString(),
    listPhotoFiles: () => readdir(storage.environment.PHOTO_DIRECTORY),
    async listRows(table) {
      return (await server.context.pool.query(`SELECT * FROM ${table}`)).rows;
    },
    async listAllRows() {
      return (await Promise.all(TABLES.map(server.listRows))).flat();
    },
  };

  beforeAll(async () => {
    storage = await createTestStorage();
    const config = parseConfig({
      LOG_LEVEL: 'error',
      ...storage.environment,
      ...environment,
    });
    await runMigrations(config.DATABASE_URL);
    server.context = {
      ...(await createContext(config, await getReceiptVerifiers())),
      clock: {now: () => new Date(nowMs)},
    };
    httpServer = createApp(server.context).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
    server.anonymous = createClient(server.url);
  });

  beforeEach(async () => {
    nowMs = Date.now();
    await server.context.pool.query(
      TABLES.map(table => `DELETE FROM ${table};`).join(''),
    );
    await rm(storage.environment.PHOTO_DIRECTORY, {recursive: true});
    await mkdir(storage.environment.PHOTO_DIRECTORY);
  });

  afterAll(async () => {
    httpServer?.close();
    if (server.context) {
      await closeContext(server.context);
    }
    await storage?.remove();
  });

  return server;
}
