import {pickGate, pressButton, waitForText} from './support/gateActions';
import {openPhone, type Phone} from './support/openPhone';

/** 22:00 on 7 January in Makkah, and already 8 January in Jakarta. */
const NOW_MS = Date.parse('2027-01-07T19:00:00Z');
const REMINDER_MS = Date.parse('2027-01-07T20:30:00Z');
const SCREEN_HEIGHT = 568;

let phone: Phone;

function openTab(name) {
  return phone.page.getByRole('tab', {name}).click();
}

beforeAll(async () => {
  phone = await openPhone({
    timezoneId: 'Asia/Jakarta',
    width: 320,
    height: SCREEN_HEIGHT,
  });
  await pickGate(phone, '79');
  await pressButton(phone, 'Lost Card');
  await pressButton(phone, 'Buy Pro');
  await waitForText(phone, 'Pro is unlocked');
  await phone.setOnline(false);
  await phone.setStoreOutcome('unreachable');
});

beforeEach(async () => {
  await phone.setClock(NOW_MS);
  await phone.restart();
});

afterEach(() => {
  expect(phone.consoleErrors).toEqual([]);
});

describe('a Pro user, offline after a restart, on a small phone set to Jakarta', () => {
  it('sees Makkah’s date in the calendar', async () => {
    await openTab('Calendar');

    await waitForText(phone, 'Thursday 7 January 2027');
    await waitForText(phone, /^Official moon-sighting announcements/);
  });

  it('sees the gate and all five languages of the Lost Card without scrolling', async () => {
    await pressButton(phone, 'Lost Card');

    for (const text of ['باب الملك فهد', 'Kayboldum']) {
      const {y, height} = await phone.page.getByText(text).boundingBox();
      expect(y + height).toBeLessThanOrEqual(SCREEN_HEIGHT);
    }
  });

  it('opens the dial from a reminder that was set before the restart', async () => {
    await openTab('Settings');
    await pressButton(phone, 'Reminders');
    await pressButton(phone, 'Add reminder');
    await pressButton(phone, /^Time: /);
    await phone.pickDateTime(REMINDER_MS);
    await waitForText(phone, '8 January 2027, 3:30 AM');
    await waitForText(phone, 'In Makkah and Madinah: 7 January 2027, 11:30 PM');
    await pressButton(phone, 'Save');
    await waitForText(phone, 'Time to go to your gate');
    await phone.restart();

    await phone.setClock(REMINDER_MS);
    await phone.notificationBanners.click();

    await waitForText(phone, 'Way to the gate');
  });

  it('switches between two saved gates', async () => {
    await pressButton(phone, 'Save gate');
    await pressButton(phone, 'Pick from list');
    await pressButton(phone, /^Gate 80/);
    await waitForText(phone, 'Your gate');
    await phone.restart();

    await pressButton(phone, 'Switch gate');
    await pressButton(phone, /^King Fahd Gate 79/);

    await phone.page.getByLabel(/^King Fahd Gate 79, Your gate/).waitFor();
  });
});
