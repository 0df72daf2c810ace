import {deleteAccount} from '../../src/services/account/deleteAccount';
import {createAlertService} from '../../src/services/alerts/alertService';
import {launchItemPhone, listServerItems} from '../support/itemPhone';

jest.useFakeTimers();

let phone, server, services;

beforeEach(async () => {
  phone = await launchItemPhone();
  ({server, services} = phone);
  createAlertService(phone).startPolling();
});

afterEach(() => jest.clearAllTimers());

async function submitPosts() {
  await phone.enqueueLostPost();
  await phone.enqueueFoundPost();
  await jest.advanceTimersByTimeAsync(0);
}

function getStoreValues({stores}) {
  return Object.fromEntries(
    Object.entries(stores).map(([name, store]) => [name, store.getValue()]),
  );
}

it('sends no request for a phone that never signed in', async () => {
  expect(await deleteAccount(phone)).toBe('deleted');
  expect(server.getRequests()).toEqual([]);
});

it('resets every store but the language and the purchase', async () => {
  server.addFoundItem();
  await submitPosts();
  await phone.stores.settings.updateValue(() => ({language: 'tr'}));
  await phone.stores.manualPosition.updateValue(() => ({
    doorwayId: 'mk-79',
    timestampMs: 0,
  }));
  const {settings, entitlement} = getStoreValues(phone);

  await deleteAccount(phone);

  const defaultValues = getStoreValues(await launchItemPhone());
  expect(getStoreValues(await launchItemPhone(services))).toEqual({
    ...defaultValues,
    settings,
    entitlement,
  });
});

it('removes backup keys, photos and the token', async () => {
  await submitPosts();
  await services.storage.setItem('savedGates.backup.1', 'unreadable');
  await services.photoFiles.persistPhoto('file:///gate.jpg', 'gate-1.jpg');

  await deleteAccount(phone);

  expect(await services.storage.getAllKeys()).not.toContain(
    'savedGates.backup.1',
  );
  expect(await services.photoFiles.listPhotos()).toEqual([]);
  expect(services.secureStorage.getEntries()).toEqual({});
});

it('dismisses the displayed notifications', async () => {
  server.addFoundItem();
  await submitPosts();
  expect(services.notifications.getDisplayedNotifications()).toHaveLength(1);

  await deleteAccount(phone);

  expect(services.notifications.getDisplayedNotifications()).toEqual([]);
});

it.each([
  'POST /users',
  'POST /photos',
  'POST /found',
  'POST /entitlements/verify',
  'GET /alerts',
  'GET /lost',
])('is not undone by %s in flight', async route => {
  server.addFault({type: 'delay', delayMs: 5000}, route);
  await submitPosts();

  const pendingOutcome = deleteAccount(phone);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await pendingOutcome).toBe('deleted');
  expect(server.state.userIdBySecret.size).toBe(0);
  expect(phone.listPosts()).toEqual([]);
});

it.each([{type: 'dropRequest'}, {type: 'html'}])(
  'changes nothing after %j',
  async fault => {
    await submitPosts();
    const expectedEntries = services.storage.getEntries();
    server.setFault(fault);

    expect(await deleteAccount(phone)).toBe('serverFailed');
    expect(services.storage.getEntries()).toEqual(expectedEntries);
  },
);

it('keeps sending posts after a failed deletion', async () => {
  await submitPosts();
  server.addFault({type: 'dropRequest'}, 'DELETE /users/me');
  await deleteAccount(phone);

  await submitPosts();

  expect(listServerItems(server)).toHaveLength(4);
});

it('completes on a second attempt after the phone failed to clear', async () => {
  await submitPosts();
  services.storage.setWriteFailing(true);
  expect(await deleteAccount(phone)).toBe('phoneFailed');

  services.storage.setWriteFailing(false);

  expect(await deleteAccount(phone)).toBe('deleted');
  expect(server.state.userIdBySecret.size).toBe(0);
});
