import {screen} from '@testing-library/react-native';
import {listServerItems} from '../support/itemPhone';
import {createSavedGate, pressControl} from '../support/renderApp';
import {
  createFoundServices,
  listCardLabels,
  postFoundItem,
  renderFeed,
  setOnline,
} from '../support/renderFound';

let services;

beforeEach(async () => {
  services = await renderFeed(
    createFoundServices({savedGates: [createSavedGate('mk-79')]}),
  );
});

async function openDeletionDialog() {
  await pressControl('Settings', 'tab');
  await pressControl('Delete account');
}

it('opens the privacy policy in the interface language', async () => {
  await pressControl('Settings', 'tab');
  await pressControl('Privacy policy');

  expect(services.links.getOpenedUrls()).toEqual([
    'https://api.invalid/privacy?language=en',
  ]);
});

describe('account deletion', () => {
  it('says beforehand that saved gates are deleted too', async () => {
    await openDeletionDialog();

    expect(
      screen.getByText(/Your saved gates, .* are deleted/),
    ).toBeOnTheScreen();
  });

  it('clears the server and the phone', async () => {
    await postFoundItem(services);
    await openDeletionDialog();

    await pressControl('Delete everything');

    expect(listServerItems(services.httpTransport)).toEqual([]);
    expect(screen.getByText('No gate saved yet')).toBeVisible();
  });

  it('leaves the feed usable under a new account', async () => {
    services.httpTransport.addFoundItem();
    await openDeletionDialog();
    await pressControl('Delete everything');

    await pressControl('Found', 'tab');

    expect(listCardLabels()).toHaveLength(1);
  });

  it('says when the server could not be reached', async () => {
    await setOnline(services, false);
    await openDeletionDialog();

    await pressControl('Delete everything');

    expect(
      screen.getByText(/^The server could not be reached/),
    ).toBeOnTheScreen();
  });
});
