import {closeAllPhones, openPhone} from './support/openPhone';
import {pickGate, pressButton, waitForText} from './support/gateActions';

afterEach(closeAllPhones);

describe('offline', () => {
  it('guides from a scanned sign back to "You are at your gate"', async () => {
    const phone = await openPhone({isOnline: false, cameraImage: 'makkah79'});
    await pressButton(phone, 'Scan');
    await pressButton(phone, 'Read the sign');
    await pressButton(phone, 'Confirm');
    await waitForText(phone, 'Your gate');

    await phone.setPosition('mk-3');
    await phone.restart();
    await waitForText(phone, '272 m · 16 gates along · clockwise');
    await phone.setPosition('mk-80');
    await waitForText(phone, 'Your gate is close. Look for 79');
    await phone.setPosition('mk-79');
    await waitForText(phone, 'You are at your gate');

    expect(phone.consoleErrors).toEqual([]);
  });

  it('guides from Marwah by taps on the next gates, with location blocked', async () => {
    const phone = await openPhone({
      isOnline: false,
      permissions: {location: 'blocked'},
    });
    await pickGate(phone, '35');

    await pressButton(phone, 'I am at…');
    await pressButton(phone, 'Marwah');
    await pressButton(phone, 'I am now at Gate 28');
    await pressButton(phone, 'I am now at Gate 35');

    await waitForText(phone, 'You are at your gate');
    expect((await phone.getActivity()).activeWatchCount).toBe(0);
  });

  it('takes the position from a scanned sign and keeps the saved gate', async () => {
    const phone = await openPhone({isOnline: false, cameraImage: 'makkah25'});
    await pickGate(phone, '79');

    await pressButton(phone, 'I am at…');
    await pressButton(phone, 'Scan the nearest sign');
    await pressButton(phone, 'Read the sign');
    await pressButton(phone, 'I am at this gate');

    await waitForText(phone, '695 m · 23 gates along · counter-clockwise');
    expect(await phone.page.getByText('King Fahd Gate').isVisible()).toBe(true);
  });

  it('leads with the Kaaba compass near the Kaaba', async () => {
    const phone = await openPhone({isOnline: false, position: 'kaaba'});
    await pickGate(phone, '79');
    await waitForText(phone, 'Once outside');

    const compassBox = await phone.page
      .getByText(
        'Gate 79 lies between the Levantine Corner and the Yemeni Corner',
      )
      .boundingBox();
    const dialBox = await phone.page
      .getByRole('img', {name: /Once outside/})
      .boundingBox();

    expect(compassBox.y).toBeLessThan(dialBox.y);
  });

  it('leads leg by leg from the expansion to the main building', async () => {
    const phone = await openPhone({isOnline: false, position: 'noFix'});
    await pickGate(phone, '79');
    await pressButton(phone, 'I am at…');
    await phone.page.getByRole('textbox').fill('120');
    await pressButton(phone, /^Gate 120/);

    await waitForText(phone, /^First to Gate \d+ · \d+ m in total$/);
    await waitForText(phone, /across open ground/);
    await pressButton(phone, /^I am now at/);

    await waitForText(phone, 'Walk with the mosque on your left');
    expect(await phone.page.getByText(/in total/).count()).toBe(0);
  });

  it('saves a scanned gate that the map lacks and claims no arrival', async () => {
    const phone = await openPhone({
      isOnline: false,
      position: 'mk-45',
      cameraImage: 'unmapped50',
    });

    await pressButton(phone, 'Scan');
    await pressButton(phone, 'Read the sign');
    await pressButton(phone, 'Save gate 50');
    await pressButton(phone, 'It is near Al-Fath Gate 45');

    await waitForText(
      phone,
      'Gate 50 is not on our map. Follow the signs from 45',
    );
    expect(await phone.page.getByText('You are at your gate').count()).toBe(0);
  });

  it('keeps the floor, shoe rack and photo through a restart', async () => {
    const phone = await openPhone({isOnline: false, cameraImage: 'object'});
    const photo = phone.page.getByLabel('Your photo of this gate');
    await pickGate(phone, '79');
    await pressButton(phone, /Gate details$/);
    await phone.page.getByRole('textbox').fill('12');
    await phone.page.getByRole('radio', {name: 'Roof'}).click();
    await pressButton(phone, 'Take photo');
    await photo.waitFor();

    await phone.restart();
    await pressButton(phone, /Your gate · Roof · Shoe rack 12/);

    await photo.waitFor();
    expect(phone.consoleErrors).toEqual([]);
  });

  it('passes a gate to a second phone through its link', async () => {
    const [senderPhone, recipientPhone] = await Promise.all([
      openPhone({isOnline: false}),
      openPhone({isOnline: false}),
    ]);
    await pickGate(senderPhone, '84');
    await pressButton(senderPhone, /Gate details$/);
    await pressButton(senderPhone, 'Share this gate');
    await senderPhone.page
      .getByRole('img', {name: 'QR code of this gate'})
      .waitFor();
    await pressButton(senderPhone, 'Send as a message');
    const [sharedText] = (await senderPhone.getActivity()).sharedTexts;

    await recipientPhone.openLink(sharedText.split('\n')[1]);
    await pressButton(recipientPhone, 'Save');

    await waitForText(recipientPhone, 'Your gate');
    expect(
      await recipientPhone.page.getByText('Gate 84', {exact: true}).isVisible(),
    ).toBe(true);
  });

  it('shows the saved gate in Help and calls 911', async () => {
    const phone = await openPhone({isOnline: false});
    await pickGate(phone, '79');

    await pressButton(phone, 'Help');
    await waitForText(phone, 'Your gate\nGrand Mosque');
    await pressButton(phone, 'Call 911');

    expect((await phone.getActivity()).openedUrls).toEqual(['tel:911']);
  });
});

describe('a double tap', () => {
  it('on a link’s Save does not confirm the replacement under it', async () => {
    const phone = await openPhone({isOnline: false});
    const {page} = phone;
    await pickGate(phone, '79');
    await phone.openLink('gatefinder://gate/makkah/84');

    // With timers paused, the two taps are a double tap however slow the run is.
    await page.clock.pauseAt(Date.now() + 60_000);
    await pressButton(phone, 'Save');
    await page.getByRole('button', {name: 'Replace'}).click({force: true});
    await page.clock.resume();
    await pressButton(phone, 'Cancel');

    await waitForText(phone, 'King Fahd Gate');
    expect(await page.getByText('Gate 84', {exact: true}).count()).toBe(0);
  });
});
