import {buildBundle} from './preview/server/buildBundle';
import {startPreviewServer} from './preview/server/startPreviewServer';
import {devConfig} from './server/devConfig';
import {startDevServer} from './server/startDevServer';

const previewPort = Number(process.env.PREVIEW_PORT || 8080);

/** Resolves to the API's URL, or null when it fails to start. */
async function startApi(): Promise<string | null> {
  try {
    const {url} = await startDevServer({...devConfig, withSamplePosts: true});
    console.log(`API: ${url}`);
    return url;
  } catch (error) {
    console.warn(`The API did not start. ${(error as Error).message}`);
    console.warn(
      'It needs PostgreSQL at DATABASE_URL and a free PORT. The gate finder runs without it.',
    );
    return null;
  }
}

async function main(): Promise<void> {
  const apiUrl = await startApi();
  const previewUrl = await startPreviewServer({
    port: previewPort,
    apiUrl,
    isWatching: true,
  });
  console.log('Building the preview...');
  // Metro prints a failed build's error, and builds again on the next request.
  await Promise.allSettled([
    buildBundle(previewUrl, 'panel'),
    buildBundle(previewUrl, 'phone'),
  ]);
  console.log(`Preview: ${previewUrl}`);
}

main().catch((error: Error) => {
  console.error(
    `The preview did not start: PREVIEW_PORT=${previewPort}. ${error.message}`,
  );
  process.exit(1);
});
