/** Has Metro build a page's bundle now, so that the page opens without delay. */
export async function buildBundle(
  previewUrl: string,
  pageName: 'panel' | 'phone',
): Promise<void> {
  const response = await fetch(
    `${previewUrl}/dev/preview/${pageName}/main.bundle?platform=web`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Bundle failed: pageName=${pageName}\n${JSON.parse(body).message}`,
    );
  }
}
