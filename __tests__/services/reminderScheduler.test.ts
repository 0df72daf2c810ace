import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createI18n} from '../../src/i18n/createI18n';
import {createReminderScheduler} from '../../src/services/reminders/reminderScheduler';
import {createSavedGateService} from '../../src/services/savedGates/savedGateService';
import {loadStores} from '../../src/services/storage/loadStores';

let services;
let stores;
let gateService;
let savedGateId;

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function saveGate(gateNumber, replacedGateId?) {
  const gate = {doorwayId: `mk-${gateNumber}`, gateNumber};
  return gateService.saveGate({gate, method: 'pick'}, replacedGateId);
}

async function startWithReminder(overrides = {}) {
  await stores.reminders.updateValue(() => [
    {
      id: 'reminder',
      savedGateId,
      fireAt: '2027-01-15T17:00:00.000Z',
      label: 'Meet the group',
      enabled: true,
      ...overrides,
    },
  ]);
  createReminderScheduler(
    stores,
    services,
    createI18n('en').t,
  ).startScheduling();
  await flushPromises();
}

async function returnToForeground() {
  services.appLifecycle.setForeground(false);
  services.appLifecycle.setForeground(true);
  await flushPromises();
}

function getSchedule() {
  return services.notifications.getScheduledNotifications();
}

beforeEach(async () => {
  services = createFakeServices();
  stores = await loadStores(services);
  gateService = createSavedGateService(stores.savedGates, services);
  await saveGate(79);
  savedGateId = stores.savedGates.getValue()[0].id;
});

describe('the reminder scheduler', () => {
  it('rebuilds the triggers from the store at launch', async () => {
    await startWithReminder();

    expect(getSchedule()).toEqual([
      {
        id: 'reminder',
        title: 'Meet the group',
        body: 'King Fahd Gate 79 · Makkah. Tap to see the way.',
        channel: {id: 'reminders', name: 'Reminders'},
        target: {type: 'savedGate', id: savedGateId},
        fireAtMs: Date.parse('2027-01-15T17:00:00Z'),
      },
    ]);
  });

  it.each([
    ['is switched off', {enabled: false}],
    ['has passed', {fireAt: '2027-01-15T09:00:00.000Z'}],
    ['has no saved gate', {savedGateId: 'deleted'}],
  ])('schedules no reminder that %s', async (_description, overrides) => {
    await startWithReminder(overrides);

    expect(getSchedule()).toEqual([]);
  });

  it.each([
    ['deleted', () => gateService.deleteGate(savedGateId)],
    ['replaced', () => saveGate(84, savedGateId)],
    ['reset by account deletion', () => stores.savedGates.resetValue()],
  ])(
    'removes the reminders of a gate that is %s',
    async (_description, removeGate) => {
      await startWithReminder();

      await removeGate();
      await flushPromises();

      expect(getSchedule()).toEqual([]);
      expect(stores.reminders.getValue()).toEqual([]);
    },
  );

  it('cancels a deleted gate’s triggers when its reminders cannot be deleted', async () => {
    await startWithReminder();
    stores.savedGates.subscribe(() => services.storage.setWriteFailing(true));

    await gateService.deleteGate(savedGateId);
    await flushPromises();

    expect(getSchedule()).toEqual([]);
  });

  it('keeps the reminders of a gate that is saved again', async () => {
    await startWithReminder();

    await saveGate(79);
    await flushPromises();

    expect(getSchedule()).toHaveLength(1);
  });

  it('rebuilds the triggers when permission is granted in the system settings', async () => {
    services.permissions.setStatus('notifications', 'blocked');
    await startWithReminder();
    await services.notifications.replaceSchedule([]);

    services.permissions.setStatus('notifications', 'granted');
    await returnToForeground();

    expect(getSchedule()).toHaveLength(1);
  });

  it('keeps a trigger that is due but not yet shown when the app returns', async () => {
    await startWithReminder();
    services.clock.setNowMs(Date.parse('2027-01-15T17:01:00Z'));

    await returnToForeground();

    expect(getSchedule()).toHaveLength(1);
  });
});
