import {createAlertService} from '../../src/services/alerts/alertService';
import {POLL_INTERVAL_MS} from '../../src/services/alerts/pollSchedule';
import {runBackgroundPoll} from '../../src/services/alerts/runBackgroundPoll';
import {countRequests, launchItemPhone} from '../support/itemPhone';

jest.useFakeTimers();

let phone, server, services, stopPolling;

async function launchPolling(previousServices?) {
  phone = await launchItemPhone(previousServices);
  ({server, services} = phone);
  stopPolling = createAlertService(phone).startPolling();
  await jest.advanceTimersByTimeAsync(0);
}

async function openLostItem() {
  const id = await phone.enqueueLostPost();
  await jest.advanceTimersByTimeAsync(0);
  return id;
}

async function advanceIntervals(intervalCount) {
  for (let index = 0; index < intervalCount; index++) {
    services.clock.advanceTime(POLL_INTERVAL_MS);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  }
}

const countPolls = () => countRequests(server, 'GET /lost');
const getNotifications = () =>
  services.notifications.getDisplayedNotifications();

beforeEach(() => launchPolling());
afterEach(() => jest.clearAllTimers());

describe('schedule', () => {
  it('never polls without an open lost item', async () => {
    services.appLifecycle.setForeground(false);
    await runBackgroundPoll(services);
    services.appLifecycle.setForeground(true);
    await advanceIntervals(2);

    expect(server.getRequests()).toEqual([]);
  });

  it('polls at once and then every 15 seconds', async () => {
    await openLostItem();

    await jest.advanceTimersByTimeAsync(45_000);

    expect(countPolls()).toBe(4);
  });

  it('pauses in the background and polls on the return', async () => {
    await openLostItem();
    services.appLifecycle.setForeground(false);
    await advanceIntervals(3);

    services.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(countPolls()).toBe(2);
  });

  it('stops when the item is resolved', async () => {
    const id = await openLostItem();

    await phone.postQueue.editPost(id, {
      kind: 'lost',
      changes: {status: 'found'},
    });
    await advanceIntervals(3);

    expect(countPolls()).toBe(1);
    expect(services.backgroundFetch.isScheduled()).toBe(false);
  });

  it('starts the background fetch at a launch in the background', async () => {
    await openLostItem();
    stopPolling();
    await services.backgroundFetch.stopSchedule();
    services.appLifecycle.setForeground(false);

    await launchPolling(services);

    expect(services.backgroundFetch.isScheduled()).toBe(true);
  });

  it.each([
    ['a launch', launchPolling],
    ['the headless task', runBackgroundPoll],
  ])('stops a leftover background fetch in %s', async (_name, runEntry) => {
    await services.backgroundFetch.startSchedule(jest.fn());

    await runEntry(services);

    expect(services.backgroundFetch.isScheduled()).toBe(false);
  });

  it('stops when the server has closed the item', async () => {
    await openLostItem();

    server.state.lostRows[0].item.status = 'closed';
    await advanceIntervals(3);

    expect(countPolls()).toBe(2);
  });

  it('keeps an item that was sent while an older list was in flight', async () => {
    await openLostItem();
    server.addFoundItem();
    server.addFault({type: 'delay', delayMs: 1000}, 'GET /lost');
    await advanceIntervals(1);

    await openLostItem();
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.listPosts()).toHaveLength(2);
  });
});

describe('notifications', () => {
  let lostItemId;

  beforeEach(async () => {
    await phone.stores.settings.updateValue(() => ({language: 'en'}));
    lostItemId = await openLostItem();
  });

  it('raises one for a match, however many polls return it', async () => {
    const {id} = server.addFoundItem();

    await advanceIntervals(8);

    expect(getNotifications()).toMatchObject([
      {
        body: 'Shoes · Black · King Fahd Gate 79',
        target: {type: 'foundItem', id},
      },
    ]);
  });

  it('raises one for more matches than a page holds', async () => {
    Array.from({length: 120}, () => server.addFoundItem());

    await advanceIntervals(2);

    expect(getNotifications()).toMatchObject([
      {title: '120 new matches', target: {type: 'lostItem', id: lostItemId}},
    ]);
  });

  it('raises it on the next poll when a poll fails halfway', async () => {
    server.addFoundItem();
    server.addFault({type: 'dropRequest'}, 'GET /lost');

    await advanceIntervals(2);

    expect(getNotifications()).toHaveLength(1);
  });

  it('raises it after a restart when the app was killed before displaying it', async () => {
    jest
      .spyOn(services.notifications, 'displayNotification')
      .mockReturnValueOnce(new Promise(() => undefined));
    server.addFoundItem();
    await advanceIntervals(1);
    stopPolling();

    await launchPolling(services);

    expect(getNotifications()).toHaveLength(1);
  });

  it('raises it while the server refuses to mark another alert as seen', async () => {
    server.addFoundItem();
    await advanceIntervals(1);
    server.setFault({type: 'refuse', code: 'rateLimited'}, 'PATCH /alerts/:id');
    await createAlertService(phone).markAlertsSeen(server.state.alerts);

    server.addFoundItem();
    await advanceIntervals(1);

    expect(getNotifications()).toHaveLength(2);
  });

  it('raises it from the background fetch', async () => {
    services.appLifecycle.setForeground(false);
    server.addFoundItem();

    await services.backgroundFetch.runTask();

    expect(getNotifications()).toHaveLength(1);
  });

  it('repeats none in the headless task or after a restart', async () => {
    stopPolling();
    server.addFoundItem();
    await runBackgroundPoll(services);
    expect(getNotifications()).toHaveLength(1);

    await runBackgroundPoll(services);
    await launchPolling(services);

    expect(getNotifications()).toHaveLength(1);
  });

  it('raises one when the app opens during a headless poll', async () => {
    stopPolling();
    services.appLifecycle.setForeground(false);
    server.addFoundItem();
    server.addFault({type: 'delay', delayMs: 1000}, 'GET /alerts');
    runBackgroundPoll(services).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(0);

    services.appLifecycle.setForeground(true);
    await launchPolling(services);
    await advanceIntervals(1);

    expect(getNotifications()).toHaveLength(1);
  });
});
