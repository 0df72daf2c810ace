import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {LANGUAGES} from '@gate-finder/common/api';
import {z} from 'zod';
import {closeAllPhones} from '../support/openPhone';
import {startTestPreview} from '../support/startTestPreview';
import {createReadmePicture} from './createReadmePicture';
import {runTour} from './runTour';

const OUTPUT_DIRECTORY = 'build/screenshots';
const README_PICTURE_PATH = 'docs/images/screens.png';

const argumentsSchema = z.object({
  language: z.enum(LANGUAGES).default('ar'),
  width: z.coerce.number().int().positive().default(390),
  height: z.coerce.number().int().positive().default(844),
  'font-scale': z.coerce.number().positive().default(1),
  readme: z.boolean().default(false),
});

type Arguments = z.infer<typeof argumentsSchema>;

function parseArguments(): Arguments {
  const {values} = parseArgs({
    options: {
      language: {type: 'string'},
      width: {type: 'string'},
      height: {type: 'string'},
      'font-scale': {type: 'string'},
      readme: {type: 'boolean'},
    },
  });
  return argumentsSchema.parse(values);
}

async function writeTourScreenshots(
  previewUrl: string,
  {language, width, height, 'font-scale': fontScale}: Arguments,
) {
  const directory = `${OUTPUT_DIRECTORY}/${language}-${width}x${height}-${fontScale}x`;
  await rm(directory, {recursive: true, force: true});
  let stopCount = 0;

  const violations = await runTour({
    previewUrl,
    language,
    width,
    height,
    fontScale,
    onStop(name, {page}) {
      const prefix = String(++stopCount).padStart(2, '0');
      return page.screenshot({path: `${directory}/${prefix}-${name}.png`});
    },
  });
  const summary = `${directory}: ${stopCount} screenshots, ${violations.length} violations`;
  process.stdout.write(`${[...violations, summary].join('\n')}\n`);
  process.exitCode = violations.length > 0 ? 1 : 0;
}

async function writeReadmePicture(previewUrl: string) {
  await mkdir(path.dirname(README_PICTURE_PATH), {recursive: true});
  await writeFile(README_PICTURE_PATH, await createReadmePicture(previewUrl));
  process.stdout.write(`${README_PICTURE_PATH}\n`);
}

async function writeScreenshots() {
  const args = parseArguments();
  const writeOutput = args.readme ? writeReadmePicture : writeTourScreenshots;
  const {PREVIEW_URL} = process.env;
  const preview = PREVIEW_URL
    ? {url: PREVIEW_URL, close: () => undefined}
    : await startTestPreview({withSamplePosts: true});
  try {
    await writeOutput(preview.url, args);
  } finally {
    await closeAllPhones();
    await preview.close();
  }
}

writeScreenshots();
