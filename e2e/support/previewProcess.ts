import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildBundle} from '../../dev/preview/server/buildBundle';
import {startPreviewServer} from '../../dev/preview/server/startPreviewServer';
import {createTestDatabase} from '../../dev/server/createTestDatabase';
import {type DevServer, startDevServer} from '../../dev/server/startDevServer';

/** Sends the preview's URL to the parent process, and serves until it disconnects. */
async function servePreview(): Promise<void> {
  const stopPromise = Promise.race(
    ['disconnect', 'SIGINT', 'SIGTERM'].map(event => once(process, event)),
  );
  const {databaseUrl, drop} = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'gate-finder-'));
  const withSamplePosts = process.argv.includes('--sample-posts');
  let api: DevServer | undefined;

  try {
    api = await startDevServer({
      databaseUrl,
      photoDirectory,
      port: 0,
      withSamplePosts,
    });
    const url = await startPreviewServer({
      port: 0,
      apiUrl: api.url,
      isWatching: false,
    });
    await buildBundle(url, 'phone');
    if (process.connected) {
      process.send?.(url);
    }
    await stopPromise;
  } finally {
    await api?.close();
    await drop();
    await rm(photoDirectory, {recursive: true});
  }
}

servePreview().then(
  () => process.exit(0),
  error => {
    process.stderr.write(`${error.stack}\n`);
    process.exit(1);
  },
);
