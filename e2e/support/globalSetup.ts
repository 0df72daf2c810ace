import {startTestPreview, type TestPreview} from './startTestPreview';

declare global {
  var testPreview: TestPreview | undefined;
}

/** With PREVIEW_URL set, the tests attach to that preview instead. */
export default async function setUpPreview(): Promise<void> {
  if (!process.env.PREVIEW_URL) {
    globalThis.testPreview = await startTestPreview();
    process.env.PREVIEW_URL = globalThis.testPreview.url;
  }
}
