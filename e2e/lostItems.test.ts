import {pressButton, waitForText} from './support/gateActions';
import {
  openFeed,
  postFirstFoundItem,
  selectOption,
} from './support/itemActions';

it('acceptance check 8: alerts a paid user to black shoes posted at an adjacent gate', async () => {
  const owner = await openFeed();
  await pressButton(owner, 'I lost something');
  await pressButton(owner, 'Buy Pro');
  await pressButton(owner, 'Accept and continue');
  await selectOption(owner, 'Shoes');
  await selectOption(owner, 'Black');
  await pressButton(owner, 'Choose a gate');
  await pressButton(owner, /^Gates 81, 82, 83/);
  await selectOption(owner, '1 hour ago');
  await pressButton(owner, 'Post');

  const finder = await openFeed({position: 'mk-84'});
  await postFirstFoundItem(finder, 'Shoes', 'Black');

  await owner.page.getByRole('tab', {name: 'Found, new matches: 1'}).waitFor();
  await owner.notificationBanners.click();
  await pressButton(owner, 'Guide me there');
  await waitForText(owner, 'Way to the gate');
  await waitForText(owner, 'Gate 84');
  expect([...owner.consoleErrors, ...finder.consoleErrors]).toEqual([]);
});
