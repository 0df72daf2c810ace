import {screen} from '@testing-library/react-native';
import {listServerItems} from '../support/itemPhone';
import {advanceTimers, enterText, pressControl} from '../support/renderApp';
import {
  listCardLabels,
  postFoundItem,
  renderFeed,
  restartOnFeed,
  setOnline,
} from '../support/renderFound';

let services, server;

beforeEach(async () => {
  services = await renderFeed();
  server = services.httpTransport;
});

it('lists a sent post offline after a restart', async () => {
  await postFoundItem(services);
  await setOnline(services, false);

  await restartOnFeed(services);
  await pressControl('My posts');

  expect(screen.getByText('Waiting for its owner')).toBeOnTheScreen();
});

it('takes a returned item off the feed', async () => {
  await postFoundItem(services);

  await pressControl('My posts');
  await pressControl('Mark returned');
  await pressControl('Back');

  expect(listServerItems(server)).toMatchObject([{status: 'returned'}]);
  expect(listCardLabels()).toEqual([]);
});

it('hides a post deleted offline, and deletes it after reconnecting', async () => {
  await postFoundItem(services);
  await setOnline(services, false);
  await pressControl('My posts');
  await pressControl('Delete');
  await pressControl('Delete post');
  expect(screen.getByText('No posts yet')).toBeVisible();

  await setOnline(services, true);

  expect(listServerItems(server)).toEqual([]);
});

it('shows a refusal’s reason and sends the corrected post', async () => {
  server.addFault({type: 'refuse', code: 'photoInvalid'}, 'POST /photos');
  await postFoundItem(services);
  await pressControl('A post was not sent');
  expect(screen.getByText(/^The photo could not be read/)).toBeOnTheScreen();

  await pressControl('Edit');
  await pressControl('Take photo');
  await pressControl('Save');

  expect(listServerItems(server)).toHaveLength(1);
});

it('keeps a status that changed while the edit form was open', async () => {
  await postFoundItem(services);
  await pressControl('My posts');
  await pressControl('Edit');
  server.state.foundRows[0].item.status = 'returned';

  await pressControl('Red', 'radio');
  await pressControl('Save');

  expect(listServerItems(server)).toMatchObject([
    {colour: 'red', status: 'returned'},
  ]);
});

it('edits a post that was sent while its form was open', async () => {
  await setOnline(services, false);
  await postFoundItem(services);
  await pressControl('My posts');
  await pressControl('Edit');
  await enterText('Note (optional)', 'Beside rack 12');

  await setOnline(services, true);
  await pressControl('Save');

  expect(listServerItems(server)).toMatchObject([{note: 'Beside rack 12'}]);
});

it('returns to the feed after a post started from the empty list', async () => {
  await pressControl('My posts');

  await postFoundItem(services);

  expect(screen.getByText('Found items')).toBeVisible();
});

it('asks for a gate when editing a post whose gate the app does not know', async () => {
  await postFoundItem(services);
  server.state.foundRows[0].item.doorwayId = 'mk-999';
  await pressControl('My posts');

  await pressControl('Edit');

  expect(screen.getByRole('button', {name: 'Choose a gate'})).toBeVisible();
});

// Android mounts the app anew in the same runtime when it recreates the activity.
it('keeps a queued post when a response arrives for an earlier mount', async () => {
  server.addFault({type: 'delay', delayMs: 60_000}, 'POST /photos');
  await postFoundItem(services);
  await setOnline(services, false);
  await restartOnFeed(services);
  await postFoundItem(services);

  await advanceTimers(60_000);
  await restartOnFeed(services);
  await setOnline(services, true);

  expect(listServerItems(server)).toHaveLength(2);
});
