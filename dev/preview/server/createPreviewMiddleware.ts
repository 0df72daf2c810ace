import {readdirSync} from 'node:fs';
import path from 'node:path';
import express, {type Express} from 'express';
import {CONFIG_PATH, type PreviewConfig} from '../previewConfig';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const FONT_DIRECTORY = path.join(__dirname, '../../../src/assets/fonts');

/** Served under /vendor, so that no worker or model comes from a CDN. */
const VENDOR_PACKAGES = [
  '@tesseract.js-data/eng',
  '@vladmandic/face-api',
  'tesseract.js',
  'tesseract.js-core',
];

/** Serves everything except the bundles, which Metro serves. */
export function createPreviewMiddleware(apiUrl: string | null): Express {
  const config: PreviewConfig = {
    apiUrl,
    fontFamilies: readdirSync(FONT_DIRECTORY)
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => path.basename(fileName, '.ttf')),
  };

  const app = express();
  app.get(CONFIG_PATH, (_request, response) => response.json(config));
  app.use(express.static(PUBLIC_DIRECTORY));
  app.use('/fonts', express.static(FONT_DIRECTORY));
  for (const packageName of VENDOR_PACKAGES) {
    const manifestPath = require.resolve(`${packageName}/package.json`);
    app.use(
      `/vendor/${packageName}`,
      express.static(path.dirname(manifestPath)),
    );
  }
  return app;
}
