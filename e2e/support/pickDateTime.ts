import type {Page} from 'playwright-core';

/** Enters `date`, to the minute, in the open date-time picker and confirms it. */
export async function pickDateTime(
  page: Page,
  date: Date | number,
): Promise<void> {
  // The Swedish locale gives ISO order, in the page's time zone.
  const localTime = await page.evaluate(
    timeMs => new Date(timeMs).toLocaleString('sv-SE'),
    Number(date),
  );
  const picker = page.getByTestId('date-time-picker');
  await picker.locator('input').fill(localTime.slice(0, 16).replace(' ', 'T'));
  await picker.locator('[type=submit]').click();
  await picker.waitFor({state: 'detached'});
}
