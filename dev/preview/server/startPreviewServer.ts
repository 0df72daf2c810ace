import type {AddressInfo} from 'node:net';
import path from 'node:path';
import * as Metro from 'metro';
import {createPreviewMiddleware} from './createPreviewMiddleware';

const HOST = '127.0.0.1';

export interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** With null, the app's requests fail as they do offline. */
  apiUrl: string | null;
  /** When false, the bundles ignore later edits. */
  isWatching: boolean;
}

const errorReporter: Metro.Reporter = {
  update(event) {
    if (event.type === 'bundling_error' || event.type === 'initialize_failed') {
      console.error(event.error.message);
    }
  },
};

/** Resolves to the preview's URL. The server runs until the process exits. */
export async function startPreviewServer({
  port,
  apiUrl,
  isWatching,
}: PreviewServerOptions): Promise<string> {
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  const {httpServer} = await Metro.runServer(
    {...config, reporter: errorReporter},
    {
      host: HOST,
      unstable_extraMiddleware: [createPreviewMiddleware(apiUrl)],
      waitForBundler: true,
      watch: isWatching,
    },
  );
  return `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;
}
