import {createWorker, OEM, PSM, type Worker} from 'tesseract.js';
import type {SignLine} from '../../../../src/model/signMatch';
import type {TextRecognizer} from '../../../../src/types/device';

/** The English model reads Arabic script as Latin noise, with low confidence. */
const MIN_LINE_CONFIDENCE = 70;

const GLOBAL_THRESHOLD = '0';
const ADAPTIVE_THRESHOLD = '2';

/**
 * Tesseract is made for pages, and no one setting reads every sign. The second
 * pass copes with a dark border, and the third with a lone digit.
 */
const PASS_PARAMETERS = [
  {
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_method: GLOBAL_THRESHOLD,
  },
  {
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_method: ADAPTIVE_THRESHOLD,
  },
  {
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    thresholding_method: GLOBAL_THRESHOLD,
  },
];

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${window.location.origin}/vendor`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/tesseract.js/dist/worker.min.js`,
    corePath: `${vendorUrl}/tesseract.js-core`,
    langPath: `${vendorUrl}/@tesseract.js-data/eng/4.0.0_best_int`,
    cacheMethod: 'none',
  });
  // Tesseract otherwise writes its diagnostics to console.error.
  await worker.setParameters({debug_file: '/dev/null'});
  return worker;
}

async function readLines(
  worker: Worker,
  imageUri: string,
): Promise<SignLine[]> {
  const {data} = await worker.recognize(imageUri, {}, {blocks: true});
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(({text, bbox}) => ({text: text.trim(), heightPx: bbox.y1 - bbox.y0}));
}

function countCharacters(lines: SignLine[]): number {
  return lines.flatMap(line => line.text.match(/[a-z\d]/gi) ?? []).length;
}

/** Reads Latin script only, as the phone does. Keeps the pass that reads the most. */
export function createPreviewTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;

  return {
    async recognizeLines(imageUri) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      let bestLines: SignLine[] = [];
      for (const parameters of PASS_PARAMETERS) {
        await worker.setParameters(parameters);
        const lines = await readLines(worker, imageUri);
        if (countCharacters(lines) > countCharacters(bestLines)) {
          bestLines = lines;
        }
      }
      return bestLines;
    },
  };
}
