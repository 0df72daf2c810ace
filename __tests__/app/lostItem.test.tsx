import {act, screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/services/alerts/pollSchedule';
import {listServerItems, PRO_ENTITLEMENT} from '../support/itemPhone';
import {
  advanceTime,
  advanceTimers,
  enterText,
  pressControl,
} from '../support/renderApp';
import {
  createFoundServices,
  listCardLabels,
  postLostItem,
  renderFeed,
  restartOnFeed,
  setOnline,
} from '../support/renderFound';

let services, server;

const getTabLabel = () =>
  screen.getByRole('tab', {name: /^Found/}).props.accessibilityLabel;

async function receiveMatch() {
  await postLostItem();
  server.addFoundItem();
  await advanceTime(services, POLL_INTERVAL_MS);
}

async function pressNotification() {
  const [{id}] = services.notifications.getDisplayedNotifications();
  await act(async () => services.notifications.pressNotification(id));
  await advanceTimers();
}

it('shows a free user the paywall, and the form after the purchase', async () => {
  await renderFeed();

  await pressControl('I lost something');
  await pressControl('Buy Pro');

  expect(screen.getByText('Report lost item')).toBeVisible();
});

describe('a paid user', () => {
  beforeEach(async () => {
    services = await renderFeed(
      createFoundServices({entitlement: PRO_ENTITLEMENT}),
    );
    server = services.httpTransport;
  });

  it('acceptance check 8: is alerted to black shoes posted at an adjacent gate', async () => {
    await pressControl('I lost something');
    await pressControl('Shoes', 'radio');
    await pressControl('Black', 'radio');
    await pressControl('Choose a gate');
    await enterText('Gate number or name', '82');
    await pressControl(/^Gates 81, 82, 83/);
    await pressControl('Today', 'radio');
    await pressControl('Post');

    server.addFoundItem({doorwayId: 'mk-84'});
    await advanceTime(services, POLL_INTERVAL_MS);

    expect(services.notifications.getDisplayedNotifications()).toMatchObject([
      {body: 'Shoes · Black · Gate 84'},
    ]);
    expect(getTabLabel()).toBe('Found, new matches: 1');
  });

  it('must choose the time of the loss', async () => {
    await pressControl('I lost something');
    await pressControl('Shoes', 'radio');
    await pressControl('Black', 'radio');

    await pressControl('Post');

    expect(
      screen.getByRole('alert', {name: 'Choose when you lost it.'}),
    ).toBeVisible();
  });

  it('cannot queue a time before 1970, which the stored queue cannot hold', async () => {
    await pressControl('I lost something');

    await pressControl(/^When did you lose it/);
    await act(async () =>
      services.DateTimePicker.confirmValue(new Date('1960-01-15')),
    );

    expect(
      screen.getByRole('alert', {name: 'Choose when you lost it.'}),
    ).toBeVisible();
  });

  it('is asked for notifications when the post is saved', async () => {
    services.permissions.setStatus('notifications', 'requestable');
    await restartOnFeed(services);
    expect(services.permissions.getPromptedNames()).toEqual([]);

    await postLostItem();

    expect(services.permissions.getPromptedNames()).toEqual(['notifications']);
  });

  it('is told when notifications are off', async () => {
    services.permissions.setStatus('notifications', 'blocked');
    await postLostItem();

    await pressControl('My posts');

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  });

  it('opens the found item from its notification, offline too', async () => {
    await receiveMatch();
    await setOnline(services, false);

    await pressNotification();

    expect(screen.getByRole('button', {name: 'Guide me there'})).toBeVisible();
  });

  it('keeps the badge clear after reconnecting, for a match seen offline', async () => {
    await receiveMatch();
    await setOnline(services, false);
    await pressNotification();
    await pressControl('Back');
    expect(getTabLabel()).toBe('Found');

    await setOnline(services, true);

    expect(getTabLabel()).toBe('Found');
    expect(server.state.alerts).toMatchObject([{seen: true}]);
  });

  it('clears the badge by opening the matches', async () => {
    await receiveMatch();

    await pressControl(/^1 new match/);
    await pressControl('Back');

    expect(getTabLabel()).toBe('Found');
  });

  it('loses the badge when the alert is withdrawn', async () => {
    await receiveMatch();

    server.state.foundRows[0].item.colour = 'brown';
    await advanceTime(services, POLL_INTERVAL_MS);

    expect(getTabLabel()).toBe('Found');
  });

  it('sees the matches offline after a restart', async () => {
    await receiveMatch();
    await setOnline(services, false);

    await restartOnFeed(services);
    await pressControl(/^1 new match/);

    expect(listCardLabels()).toEqual([
      'Shoes · Black, King Fahd Gate 79 · just now, New',
    ]);
  });

  it('leaves a match unseen when it arrives behind another screen', async () => {
    await receiveMatch();
    await setOnline(services, false);
    await pressControl(/^1 new match/);
    await pressControl(/^Shoes · Black, King Fahd/);

    server.addFoundItem();
    await setOnline(services, true);

    expect(server.state.alerts).toMatchObject([{seen: false}, {seen: true}]);
  });

  it('does not reopen a resolved item by editing it', async () => {
    await postLostItem();
    await pressControl('My posts');
    await pressControl('Mark resolved');

    await pressControl('Edit');
    await enterText('Description (optional)', 'Size 42');
    await pressControl('Save');

    expect(listServerItems(server)).toMatchObject([
      {status: 'found', description: 'Size 42'},
    ]);
  });

  it('is offered no matches until a reopening has been sent', async () => {
    await postLostItem();
    await pressControl('My posts');
    await pressControl('Mark resolved');
    await setOnline(services, false);

    await pressControl('Reopen');

    expect(screen.queryByText(/^Possible matches/)).toBeNull();
  });

  it('reopens an item that the server closed', async () => {
    await postLostItem();
    server.state.lostRows[0].item.status = 'closed';

    await pressControl('My posts');
    await pressControl('Reopen');

    expect(listServerItems(server)).toMatchObject([{status: 'open'}]);
    expect(services.backgroundFetch.isScheduled()).toBe(true);
  });
});
