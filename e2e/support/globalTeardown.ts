export default async function tearDownPreview(): Promise<void> {
  if (globalThis.testPreview) {
    await globalThis.testPreview.close();
    // In watch mode, the next run starts a new preview in this process.
    delete process.env.PREVIEW_URL;
  }
}
