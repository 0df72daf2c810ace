import {pressButton, waitForText} from './support/gateActions';
import {
  getSentCard,
  openFeed,
  postFirstFoundItem,
  refreshFeed,
  selectOption,
} from './support/itemActions';
import {closeAllPhones} from './support/openPhone';

afterEach(closeAllPhones);

it('acceptance check 7: blocks a photo in which the detector finds a face', async () => {
  const phone = await openFeed({cameraImage: 'face'});
  await pressButton(phone, 'Report found item');
  await pressButton(phone, 'Accept and continue');
  await pressButton(phone, 'Take photo');
  await waitForText(phone, 'Photos must show objects only');
  await selectOption(phone, 'Bag');
  await selectOption(phone, 'Blue');

  await pressButton(phone, 'Post');

  // The refused submission repeats the field's message in the snackbar.
  await phone.page.getByText('Photos must show objects only').nth(1).waitFor();
  expect(await phone.page.getByText('Bag · Blue').count()).toBe(0);
  expect(phone.consoleErrors).toEqual([]);
});

it('acceptance check 9: publishes a post queued offline, across a restart', async () => {
  const finder = await openFeed({isOnline: false});
  await postFirstFoundItem(finder, 'Bag', 'Green');
  await waitForText(finder, 'Queued');
  await finder.restart();

  await finder.setOnline(true);
  await refreshFeed(finder);

  await getSentCard(finder, 'Bag · Green').waitFor();
  await getSentCard(await openFeed(), 'Bag · Green').waitFor();
  expect(finder.consoleErrors).toEqual([]);
});

it('acceptance check 12: removes a deleted post from another device after a refresh', async () => {
  const finder = await openFeed();
  await postFirstFoundItem(finder, 'Keys', 'Silver');
  await getSentCard(finder, 'Keys · Silver').click();
  const reader = await openFeed();
  await getSentCard(reader, 'Keys · Silver').waitFor();

  await pressButton(finder, 'Delete');
  await Promise.all([
    finder.page.waitForResponse(
      response => response.request().method() === 'DELETE',
    ),
    pressButton(finder, 'Delete post'),
  ]);
  await refreshFeed(reader);

  await waitForText(reader, 'Found items');
  await getSentCard(reader, 'Keys · Silver').waitFor({state: 'detached'});
  expect([...finder.consoleErrors, ...reader.consoleErrors]).toEqual([]);
});
