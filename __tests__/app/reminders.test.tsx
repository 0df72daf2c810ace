import {act, screen} from '@testing-library/react-native';
import {
  createProServices,
  pressSettingsRow,
  renderProApp,
} from '../support/paidTier';
import {
  createSavedGate,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const SAVED_GATES = [
  createSavedGate('mk-79'),
  createSavedGate('mk-84', {active: false}),
];
const REMINDER = {
  id: 'reminder',
  savedGateId: 'saved-mk-84',
  fireAt: '2027-01-16T17:00:00.000Z',
  label: 'Bus',
  enabled: true,
};

function createServices(reminders) {
  return createProServices({savedGates: SAVED_GATES, reminders});
}

async function openReminders(services = createServices([REMINDER])) {
  await renderApp(services);
  await pressSettingsRow('Reminders');
  return services;
}

async function pickTime(services, isoTime) {
  await pressControl(/^Time: /);
  await act(async () =>
    services.DateTimePicker.confirmValue(new Date(isoTime)),
  );
}

function getSchedule(services) {
  return services.notifications.getScheduledNotifications();
}

describe('reminders', () => {
  it('schedules a new reminder with its time, label and gate', async () => {
    const services = await openReminders(createServices([]));
    await pressControl('Add reminder');
    await pickTime(services, '2027-01-15T17:30:45Z');
    await enterText('Label', 'Meet the group');
    await pressControl('Gate 84 · Makkah', 'radio');

    await pressControl('Save');

    expect(getSchedule(services)).toMatchObject([
      {
        title: 'Meet the group',
        fireAtMs: Date.parse('2027-01-15T17:30:00Z'),
        target: {id: 'saved-mk-84'},
      },
    ]);
  });

  it('shows an edit in the list', async () => {
    await openReminders();
    await pressControl(/^Edit: Bus/);
    await enterText('Label', 'Train');

    await pressControl('Save');

    expect(screen.getByText('Train')).toBeVisible();
    expect(screen.queryByText('Bus')).toBeNull();
  });

  it('refuses a time that passed while the form was open', async () => {
    const services = await openReminders();
    await pressControl(/^Edit: Bus/);
    services.clock.setNowMs(Date.parse(REMINDER.fireAt));

    await pressControl('Save');

    expect(screen.getByText(/^That time has passed/)).toBeVisible();
  });

  it('cancels a reminder that is switched off', async () => {
    const services = await openReminders();

    await pressControl(/^Bus/, 'switch');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(getSchedule(services)).toEqual([]);
  });

  it('deletes a reminder after a confirmation', async () => {
    const services = await openReminders();

    await pressControl(/^Delete: Bus/);
    await pressControl('Delete');

    expect(screen.getByText('No reminders yet')).toBeVisible();
    expect(getSchedule(services)).toEqual([]);
  });

  it('translates pending notifications when the language changes', async () => {
    const services = await renderApp(
      createServices([{...REMINDER, label: ''}]),
    );
    await pressSettingsRow('Language');

    await pressControl('Türkçe');

    expect(getSchedule(services)[0].title).toBe('Kapınıza gitme vakti');
  });

  it('refuses a reminder beyond the platform’s trigger limit', async () => {
    const reminders = Array.from({length: 50}, (_, index) => ({
      ...REMINDER,
      id: String(index),
    }));
    await openReminders(createServices(reminders));

    await pressControl('Add reminder');

    expect(screen.getByText(/^You can keep 50 reminders/)).toBeOnTheScreen();
  });

  it('asks for a gate when none is saved', async () => {
    await renderProApp({savedGates: []});

    await pressSettingsRow('Reminders');

    expect(screen.getByText(/so save a gate first/)).toBeVisible();
  });
});

describe('reminder delivery', () => {
  it('shows "Notifications off" when the prompt at the first save is denied', async () => {
    const services = createServices([]);
    services.permissions.setStatus('notifications', 'requestable');
    services.permissions.setPromptAnswer('notifications', 'blocked');
    await openReminders(services);
    await pressControl('Add reminder');
    await pressControl('In 1 hour');

    await pressControl('Save');

    expect(screen.getByText('Notifications off')).toBeVisible();
    expect(screen.getByText('Open settings')).toBeVisible();
  });

  it('rebuilds the triggers when the prompt is granted', async () => {
    const services = createServices([REMINDER]);
    services.permissions.setStatus('notifications', 'requestable');
    await openReminders(services);
    await services.notifications.replaceSchedule([]);

    await pressControl('Set up notifications');

    expect(getSchedule(services)).toHaveLength(1);
  });

  it('asks for exact alarms when the phone would deliver late', async () => {
    const services = createServices([REMINDER]);
    services.permissions.setStatus('exactAlarms', 'requestable');
    await openReminders(services);

    await pressControl('Allow on-time reminders');

    expect(services.permissions.getPromptedNames()).toEqual(['exactAlarms']);
    expect(screen.queryByText(/up to an hour late/)).toBeNull();
  });

  it('offers a retry when the phone refuses the schedule', async () => {
    const services = createServices([REMINDER]);
    const scheduleSpy = jest
      .spyOn(services.notifications, 'replaceSchedule')
      .mockRejectedValue(new Error('trigger creation failed'));
    await openReminders(services);
    scheduleSpy.mockRestore();

    await pressControl('Try again');

    expect(getSchedule(services)).toHaveLength(1);
  });
});
