import type {Tour} from './openTour';
import {
  corruptSavedGates,
  failCameraRender,
  failStorageReads,
  failStorageWrites,
} from './serviceOverrides';

export async function visitSettings(tour: Tour) {
  const {phone, pressControls, pressTab, recordStop} = tour;

  await pressTab('Settings');
  await recordStop('settings', 'paid.getPro');
  await pressControls('settings.language');
  await recordStop('language', 'settings.languageRestart');
  await pressControls('common.back', 'settings.limits.title');
  await recordStop('limits', 'settings.limits.gpsTitle');
  await pressControls('common.back', 'account.delete');
  await recordStop('delete-account-dialog', 'account.deleteTitle');
  await phone.setOnline(false);
  await pressControls('account.deleteConfirm');
  await recordStop('delete-account-offline', 'account.deletion.serverFailed');
  await pressControls('common.cancel');
  await phone.setOnline(true);
}

export async function visitCalendar({phone, pressTab, recordStop}: Tour) {
  for (const [name, date, expectedText] of [
    ['calendar', '2027-01-07', 'calendar.hajjStart'],
    ['calendar-ramadan', '2027-02-20', 'calendar.ramadanToday'],
    ['calendar-hajj', '2027-05-15', 'calendar.hajjToday'],
    ['calendar-wrong-clock', '1900-01-01', 'calendar.clockOutOfRangeTitle'],
  ] as const) {
    await pressTab('Settings');
    await phone.setClock(Date.parse(date));
    await pressTab('Calendar');
    await recordStop(name, expectedText);
  }
  await phone.setClock(Date.now());
}

/** Ends on Home, with no saved gate. */
export async function visitFailures(tour: Tour) {
  const {phone, pressControls, pressTab, recordStop} = tour;

  await pressTab('Home');
  await failCameraRender(tour);
  await pressControls('gates.saveGate');
  await tour.waitForText('common.crashTitle');
  // React logs the simulated error.
  phone.consoleErrors.length = 0;
  await recordStop('crash', 'common.crashTitle');

  await failStorageWrites(tour);
  await pressControls('common.retry', /79/, 'gates.floor.roof');
  await recordStop('write-failed', 'common.writeFailed');

  await corruptSavedGates(tour);
  await phone.restart();
  await recordStop('home-unreadable-gate', 'gates.savedGateUnreadable');
}

/** Leaves the phone unable to launch the app. */
export async function visitStorageError(tour: Tour) {
  await failStorageReads(tour);
  await tour.phone.restart();
  await tour.recordStop('storage-error', 'common.readFailed');
}
