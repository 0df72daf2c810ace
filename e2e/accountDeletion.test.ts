import {pickGate, pressButton, waitForText} from './support/gateActions';
import {
  getSentCard,
  openFeed,
  postFirstFoundItem,
  pressTab,
} from './support/itemActions';

it('deletes the account’s post and photo from the server, and its gate from the phone', async () => {
  const finder = await openFeed();
  await postFirstFoundItem(finder, 'Clothing', 'White');
  const photoUrl = await getSentCard(finder, 'Clothing · White')
    .locator('img[src^=http]')
    .getAttribute('src');
  await pressTab(finder, 'Return');
  await pickGate(finder, '79');
  const reader = await openFeed();
  await getSentCard(reader, 'Clothing · White').waitFor();

  await pressTab(finder, 'Settings');
  await pressButton(finder, 'Delete account');
  await pressButton(finder, 'Delete everything');

  await waitForText(finder, 'No gate saved yet');
  await getSentCard(reader, 'Clothing · White').click();
  await waitForText(reader, 'This post is no longer available');
  expect((await fetch(photoUrl)).status).toBe(404);
  expect(finder.consoleErrors).toEqual([]);
});
