import {createWorker, OEM, PSM, type Worker} from 'tesseract.js';
import type {TextRecognizer} from '../../../../src/types/device';

/** The English model reads Arabic script as Latin noise, with low confidence. */
const MIN_LINE_CONFIDENCE = 70;

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${window.location.origin}/vendor`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/tesseract.js/dist/worker.min.js`,
    corePath: `${vendorUrl}/tesseract.js-core`,
    langPath: `${vendorUrl}/@tesseract.js-data/eng/4.0.0_best_int`,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    // Tesseract otherwise writes its diagnostics to console.error.
    debug_file: '/dev/null',
  });
  return worker;
}

/** Reads Latin script only, as the phone's recogniser does. */
export function createPreviewTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;

  return {
    async recognizeLines(imageUri) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const {data} = await worker.recognize(imageUri, {}, {blocks: true});
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
        .map(({text, bbox}) => ({
          text: text.trim(),
          heightPx: bbox.y1 - bbox.y0,
        }));
    },
  };
}
