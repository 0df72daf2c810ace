import type {Language} from '@gate-finder/common/api';
import type {Page} from 'playwright-core';
import {getLanguageDirection, LANGUAGE_NAMES} from '../../src/i18n/languages';

/** Waits, across a reload if one is under way, until the app shows text. */
async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.phoneControls && document.body.innerText.trim() !== '',
  );
}

export async function launchApp(
  page: Page,
  previewUrl: string,
  link?: string,
): Promise<void> {
  const url = new URL('/phone.html', previewUrl);
  if (link !== undefined) {
    url.searchParams.set('link', link);
  }
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/main\.bundle/),
    page.goto(url.href),
  ]);
  if (bundleResponse.status() >= 400) {
    throw new Error(
      `Bundle failed: status=${bundleResponse.status()}. See the preview's terminal.`,
    );
  }
  await waitForLaunch(page);
}

/** Answers the first launch's language screen, and waits for any restart. */
export async function chooseLanguage(
  page: Page,
  language: Language,
): Promise<void> {
  const button = page.getByRole('button', {
    name: LANGUAGE_NAMES[language],
    exact: true,
  });
  await button.click();
  await page.locator(`html[dir=${getLanguageDirection(language)}]`).waitFor();
  await button.waitFor({state: 'hidden'});
  await waitForLaunch(page);
}
