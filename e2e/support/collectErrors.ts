import type {Page} from 'playwright-core';

/** Chromium's own console line for a response with a 4xx status. */
const CLIENT_ERROR_PATTERN =
  /^Failed to load resource: the server responded with a status of 4/;

export interface CollectedErrors {
  /** Console errors, uncaught exceptions and failed requests. */
  consoleErrors: string[];
  /** The API's 4xx responses, which the app is expected to handle. */
  apiRefusals: string[];
}

export function collectErrors(page: Page, previewUrl: string): CollectedErrors {
  const consoleErrors: string[] = [];
  const apiRefusals: string[] = [];

  page.on('pageerror', error =>
    consoleErrors.push(error.stack || error.message),
  );
  page.on('console', message => {
    if (message.type() !== 'error') {
      return;
    }
    const {url} = message.location();
    const isApiRefusal =
      CLIENT_ERROR_PATTERN.test(message.text()) && !url.startsWith(previewUrl);
    (isApiRefusal ? apiRefusals : consoleErrors).push(
      `${message.text()} (${url})`,
    );
  });
  return {consoleErrors, apiRefusals};
}
