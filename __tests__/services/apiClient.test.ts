import {createFakeStorage} from '../../dev/fakes/createFakeStorage';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/httpClient';
import {
  countRequests,
  launchItemPhone,
  LOST_FIELDS,
  PRO_ENTITLEMENT,
} from '../support/itemPhone';

jest.useFakeTimers();

let apiClient, server, services, stores;

beforeEach(async () => {
  ({apiClient, server, services, stores} = await launchItemPhone());
});

describe('sign-in', () => {
  it('creates no account before the first call', () => {
    expect(server.getRequests()).toEqual([]);
    expect(services.storage.getEntries()).toEqual({});
  });

  it('signs in once for concurrent first calls', async () => {
    await Promise.all([
      apiClient.listFoundItems({}),
      apiClient.listLostItems({}),
    ]);

    expect(countRequests(server, 'POST /users')).toBe(1);
  });

  it('sends nothing when the install secret cannot be stored', async () => {
    services.storage.setWriteFailing(true);

    await expect(apiClient.listFoundItems({})).rejects.toThrow('write failed');
    expect(server.getRequests()).toEqual([]);
  });

  it('keeps one account when the sign-in response is lost', async () => {
    server.addFault({type: 'dropResponse'}, 'POST /users');
    await apiClient.listFoundItems({}).catch(() => undefined);

    await apiClient.listFoundItems({});

    expect(server.state.userIdBySecret.size).toBe(1);
  });

  it('reuses the stored token after a restart', async () => {
    await apiClient.listFoundItems({});

    await (await launchItemPhone(services)).apiClient.listFoundItems({});

    expect(countRequests(server, 'POST /users')).toBe(1);
  });

  it('keeps the token in memory when secure storage fails', async () => {
    services.secureStorage.setReadFailing(true);
    services.secureStorage.setWriteFailing(true);

    await apiClient.listFoundItems({});
    await apiClient.listFoundItems({});

    expect(countRequests(server, 'POST /users')).toBe(1);
  });

  it('ignores a token that outlived its install secret', async () => {
    await apiClient.listFoundItems({});
    const reinstalledServices = {...services, storage: createFakeStorage()};
    server.addFault({type: 'dropRequest'}, 'POST /users');
    const firstLaunch = await launchItemPhone(reinstalledServices);
    await firstLaunch.apiClient.listFoundItems({}).catch(() => undefined);

    const secondLaunch = await launchItemPhone(reinstalledServices);
    await secondLaunch.apiClient.listFoundItems({});

    expect(server.state.userIdBySecret.size).toBe(2);
  });

  it('re-issues the token once for 401s that arrive at different times', async () => {
    await apiClient.listFoundItems({});
    server.revokeTokens();
    server.addFault({type: 'delay', delayMs: 1000}, 'GET /found');

    const calls = [1, 2, 3].map(() => apiClient.listFoundItems({}));
    await jest.advanceTimersByTimeAsync(1000);
    await Promise.all(calls);

    expect(countRequests(server, 'POST /users')).toBe(2);
  });

  it('rejects after a second 401', async () => {
    server.setFault({type: 'refuse', code: 'unauthorized'}, 'GET /found');

    await expect(apiClient.listFoundItems({})).rejects.toMatchObject({
      kind: 'unavailable',
    });
    expect(countRequests(server, 'GET /found')).toBe(2);
  });
});

describe('errors', () => {
  it.each([
    [{type: 'dropRequest'}, 'unreachable', null],
    [{type: 'html'}, 'unreachable', null],
    [{type: 'html', status: 404}, 'unreachable', null],
    [{type: 'html', status: 408}, 'unavailable', null],
    [{type: 'html', status: 502}, 'unavailable', null],
    [{type: 'html', status: 413}, 'refused', 'requestTooLarge'],
    [{type: 'refuse', code: 'rateLimited'}, 'unavailable', 'rateLimited'],
    [{type: 'refuse', code: 'accountBanned'}, 'refused', 'accountBanned'],
  ])('tags %j as %s', async (fault, kind, code) => {
    server.setFault(fault, 'GET /found');

    await expect(apiClient.listFoundItems({})).rejects.toMatchObject({
      kind,
      code,
    });
  });

  it('rejects a login page in place of a 204', async () => {
    server.setFault({type: 'html'}, 'DELETE /found/:id');

    await expect(
      apiClient.deleteFoundItem(crypto.randomUUID()),
    ).rejects.toMatchObject({kind: 'unreachable'});
  });

  it('times out a slow response', async () => {
    server.setFault({type: 'delay', delayMs: 60_000}, 'GET /found');

    const pendingError = apiClient.listFoundItems({}).catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await pendingError).toMatchObject({kind: 'unreachable'});
  });
});

describe('403 entitlementRequired', () => {
  beforeEach(() => stores.entitlement.updateValue(() => PRO_ENTITLEMENT));

  it('verifies the stored receipt and repeats the call', async () => {
    await apiClient.createLostItem(LOST_FIELDS);

    expect(server.getRequests()).toEqual([
      'POST /users',
      'POST /lost',
      'POST /entitlements/verify',
      'POST /lost',
    ]);
  });

  it('removes Pro when the verification answers isPro: false', async () => {
    const purchase = {...PRO_ENTITLEMENT.purchase, receipt: 'refunded'};
    await stores.entitlement.updateValue(() => ({
      ...PRO_ENTITLEMENT,
      purchase,
    }));

    await expect(apiClient.createLostItem(LOST_FIELDS)).rejects.toThrow(
      'entitlementRequired',
    );

    expect(stores.entitlement.getValue().isPro).toBe(false);
  });

  it('verifies only once per call', async () => {
    server.setFault(
      {type: 'refuse', code: 'entitlementRequired'},
      'POST /lost',
    );

    await expect(apiClient.createLostItem(LOST_FIELDS)).rejects.toMatchObject({
      kind: 'refused',
    });
    expect(countRequests(server, 'POST /entitlements/verify')).toBe(1);
  });

  it('stays retryable while the verification is unavailable', async () => {
    server.setFault(
      {type: 'refuse', code: 'storeNotConfigured'},
      'POST /entitlements/verify',
    );

    await expect(apiClient.createLostItem(LOST_FIELDS)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });
});
