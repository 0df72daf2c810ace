import cors from 'cors';
import express, {type Express, type RequestHandler} from 'express';
import onHeaders from 'on-headers';
import {parseConfig} from '../../server/src/config';
import {
  closeContext,
  createContext,
  type AppContext,
} from '../../server/src/context';
import {createApp} from '../../server/src/createApp';
import {runMigrations} from '../../server/src/database/migrations';
import {startServer} from '../../server/src/startServer';
import {addSamplePosts} from './addSamplePosts';
import {createDatabaseIfAbsent} from './databaseAdmin';
import {fakeReceiptVerifiers} from './fakeReceiptVerifiers';

const HOST = '127.0.0.1';
const PREVIEW_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

export interface DevServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  /** 0 selects a free port. */
  port: number;
  withSamplePosts: boolean;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

/** Overrides helmet's header just before the response is sent. */
const allowCrossOriginImages: RequestHandler = (_request, response, next) => {
  onHeaders(response, () => {
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  });
  next();
};

/** The production app, plus the CORS headers that only a browser needs. */
function createDevApp(context: AppContext): Express {
  return express()
    .use(
      cors({origin: PREVIEW_ORIGIN, exposedHeaders: ['Date', 'Retry-After']}),
    )
    .use(allowCrossOriginImages)
    .use(createApp(context));
}

/** Creates and migrates the database, then serves the API with fake receipt verifiers. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const config = parseConfig({
    DATABASE_URL: options.databaseUrl,
    PHOTO_DIRECTORY: options.photoDirectory,
    HOST,
    PORT: String(options.port),
    CONTACT_EMAIL: 'support@example.com',
    LOG_LEVEL: 'error',
  });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  await runMigrations(config.DATABASE_URL);

  const context = await createContext(config, fakeReceiptVerifiers);
  try {
    if (options.withSamplePosts) {
      await addSamplePosts(context);
    }
    const {port, close} = await startServer(createDevApp(context), context);
    return {url: `http://${HOST}:${port}`, close};
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}
