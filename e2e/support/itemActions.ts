import {pressButton} from './gateActions';
import {openPhone} from './openPhone';

export async function pressTab({page}, name: string) {
  await page.getByRole('tab', {name}).click();
}

export async function selectOption({page}, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

/** Opens a new installation on the Found tab, with an object in front of the camera. */
export async function openFeed(options = {}) {
  const phone = await openPhone({cameraImage: 'object', ...options});
  await pressTab(phone, 'Found');
  return phone;
}

/** Test files share a database, so each test posts its own category and colour. */
export async function postFirstFoundItem(phone, category, colour) {
  await pressButton(phone, 'Report found item');
  await pressButton(phone, 'Accept and continue');
  await pressButton(phone, 'Take photo');
  await phone.page.getByRole('img', {name: 'Photo'}).first().waitFor();
  await selectOption(phone, category);
  await selectOption(phone, colour);
  await pressButton(phone, 'Post');
}

/** The preview has no pull to refresh, and returning to the tab refreshes too. */
export async function refreshFeed(phone) {
  await pressTab(phone, 'Calendar');
  await pressTab(phone, 'Found');
}

/** Locates the card of a post that has been sent. */
export function getSentCard({page}, title: string) {
  return page.getByRole('button', {
    name: new RegExp(`^${title}, .*(now|ago)$`),
  });
}
