import {DEFAULT_PAGE_SIZE} from '@gate-finder/common/api';
import {getDoorway} from '@gate-finder/common/gates';
import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {countRequests, launchItemPhone} from '../support/itemPhone';
import {
  advanceTime,
  advanceTimers,
  createSavedGate,
  createTestServices,
  emitFix,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createFoundServices,
  listCardLabels,
  pullToRefresh,
  renderFeed,
  restartOnFeed,
  setOnline,
} from '../support/renderFound';

const SHOES_LABEL = 'Shoes · Black, King Fahd Gate 79 · just now';
const KEYS_LABEL = 'Keys · Black, Gate 84 · just now';

let services, server, shoes;

beforeEach(() => {
  services = createFoundServices({savedGates: [createSavedGate('mk-85')]});
  server = services.httpTransport;
  server.addFoundItem({category: 'keys', doorwayId: 'mk-84'}, 'third-user');
  shoes = server.addFoundItem();
});

async function restartOffline() {
  await setOnline(services, false);
  await restartOnFeed(services);
}

async function reachListEnd() {
  const {onEndReached} = screen.UNSAFE_getByType(FlashList.type).props;
  await act(async () => onEndReached?.());
}

it('makes no request for a user who never opens Found', async () => {
  await renderApp(services);

  await pressControl('Settings', 'tab');
  await setOnline(services, true);
  await advanceTime(services, millisecondsInMinute);

  expect(server.getRequests()).toEqual([]);
});

describe('the list', () => {
  it('filters by mosque', async () => {
    await renderFeed(services);

    await pressControl('Madinah', 'radio');

    expect(screen.getByText('No found items here yet')).toBeOnTheScreen();
  });

  it('filters by gate', async () => {
    await renderFeed(services);

    await pressControl('Any gate');
    await enterText('Gate number or name', '84');
    await pressControl(/^Gate 84$/);

    expect(listCardLabels()).toEqual([KEYS_LABEL]);
  });

  it('lets a tap reach a gate search result while the keyboard is open', async () => {
    await renderFeed(services);

    await pressControl('Any gate');

    const lists = screen.UNSAFE_getAllByType(FlashList.type);
    expect(lists.map(({props}) => props.keyboardShouldPersistTaps)).toEqual([
      'handled',
      'handled',
    ]);
  });

  it('does not repeat a failed page while the end of the list stays in view', async () => {
    Array.from({length: DEFAULT_PAGE_SIZE}, () => server.addFoundItem());
    await renderFeed(services);
    server.setFault({type: 'dropRequest'});

    await reachListEnd();
    await reachListEnd();

    expect(countRequests(server, 'GET /found')).toBe(2);
  });

  it('filters by category', async () => {
    await renderFeed(services);

    await pressControl('Any item');
    await pressControl('Shoes', 'radio');

    expect(listCardLabels()).toEqual([SHOES_LABEL]);
  });

  it('acceptance check 12: drops a post that another device deleted, after a refresh', async () => {
    const finder = await launchItemPhone(
      createTestServices({}, {httpTransport: server}),
    );
    const id = await finder.enqueueFoundPost();
    await renderFeed(services);
    expect(listCardLabels()).toHaveLength(3);

    await finder.postQueue.deletePost(id);
    await advanceTimers();
    await pullToRefresh();

    expect(listCardLabels()).toEqual([SHOES_LABEL, KEYS_LABEL]);
  });
});

describe('offline', () => {
  it('shows the cached items with their age', async () => {
    await renderFeed(services);
    services.clock.advanceTime(12 * millisecondsInMinute);

    await restartOffline();

    expect(screen.getByText('Last updated 12 min ago')).toBeOnTheScreen();
    expect(listCardLabels()).toHaveLength(2);
  });

  it('omits cached items that have expired', async () => {
    await renderFeed(services);
    services.clock.advanceTime(14 * millisecondsInDay);

    await restartOffline();

    expect(listCardLabels()).toEqual([]);
  });

  it('replaces the error with the items when the network returns', async () => {
    server.setFault({type: 'html'});
    await renderFeed(services);
    expect(screen.getByText('No connection to the server')).toBeOnTheScreen();

    await setOnline(services, true);

    expect(listCardLabels()).toHaveLength(2);
  });
});

describe('an item’s page', () => {
  it('guides to the item without replacing the saved gate', async () => {
    await renderFeed(services);
    const expectedSavedGates = services.storage.getEntries().savedGates;

    await pressControl(SHOES_LABEL);
    await pressControl('Guide me there');

    expect(screen.getByText('Way to the gate')).toBeVisible();
    expect(screen.getByText('King Fahd Gate')).toBeVisible();
    expect(services.storage.getEntries().savedGates).toBe(expectedSavedGates);
  });

  it.each([
    ['mk-80', 'The gate is close. Look for 79'],
    ['mk-79', 'You are at gate 79'],
  ])(
    'does not call the item’s gate "your gate" at %s',
    async (doorwayId, expectedText) => {
      await renderFeed(services);
      await pressControl(SHOES_LABEL);
      await pressControl('Guide me there');

      await emitFix(services, getDoorway(doorwayId));

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('shows the feed’s thumbnail when the full photo fails to load', async () => {
    await renderFeed(services);
    await pressControl(SHOES_LABEL);

    fireEvent(screen.getByLabelText(/^Photo/), 'error');

    expect(screen.getByLabelText(/^Photo/).props.source.uri).toMatch(
      /size=thumbnail$/,
    );
  });

  it('offers no guidance to a gate that the app does not know', async () => {
    shoes.doorwayId = 'mk-999';
    await renderFeed(services);

    await pressControl(/^Shoes/);

    expect(screen.getByText(/^This gate is not on your map/)).toBeVisible();
    expect(screen.queryByText('Guide me there')).toBeNull();
  });

  it('removes an item that proved to be deleted from the cache', async () => {
    await renderFeed(services);
    server.state.foundRows[0].isDeleted = true;
    await pressControl(SHOES_LABEL);
    expect(screen.getByText('This post is no longer available')).toBeVisible();

    await restartOffline();

    expect(listCardLabels()).toEqual([KEYS_LABEL]);
  });

  it('lists a returned item again after its finder undoes that', async () => {
    await renderFeed(services);
    shoes.status = 'returned';
    await pressControl(SHOES_LABEL);
    expect(screen.getByText(/has been returned/)).toBeVisible();

    shoes.status = 'waiting';
    await pressControl('Back');

    expect(listCardLabels()).toContain(SHOES_LABEL);
  });

  it('hides a reported item even when the feed cannot refresh', async () => {
    await renderFeed(services);
    server.setFault({type: 'dropRequest'}, 'GET /found');

    await pressControl(SHOES_LABEL);
    await pressControl('Report post');
    await pressControl('It shows a person');

    expect(server.state.reports).toMatchObject([{reason: 'showsPerson'}]);
    expect(listCardLabels()).toEqual([KEYS_LABEL]);
  });

  it('says that a report was not sent while offline', async () => {
    await renderFeed(services);
    await setOnline(services, false);

    await pressControl(SHOES_LABEL);
    await pressControl('Report post');
    await pressControl('It is offensive');

    expect(screen.getByText(/^That was not sent/)).toBeOnTheScreen();
  });

  it('caches none of a blocked poster’s items, even from a late response', async () => {
    server.addFoundItem({category: 'bag'});
    await renderFeed(services);
    server.addFault({type: 'delay', delayMs: 10_000}, 'GET /found');
    await restartOnFeed(services);

    await pressControl(SHOES_LABEL);
    await pressControl('Block poster');
    await pressControl('Block');
    await advanceTimers(10_000);
    await restartOffline();

    expect(listCardLabels()).toEqual([KEYS_LABEL]);
  });
});
