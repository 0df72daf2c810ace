import {pressButton, waitForText} from './support/gateActions';
import {closeAllPhones, openPhone} from './support/openPhone';

afterEach(closeAllPhones);

/** Runs `action`, and returns the server's answer to the verification that it causes. */
async function captureVerification({page}, action) {
  const [response] = await Promise.all([
    page.waitForResponse(
      candidate =>
        candidate.url().endsWith('/entitlements/verify') &&
        candidate.request().method() === 'POST',
    ),
    action(),
  ]);
  return response.json();
}

describe('buying Pro', () => {
  it('restores the purchase after a reinstall', async () => {
    const phone = await openPhone();
    await pressButton(phone, 'Lost Card');
    expect(
      await captureVerification(phone, () => pressButton(phone, 'Buy Pro')),
    ).toEqual({isPro: true});

    await phone.reinstall();
    await phone.page.getByRole('tab', {name: 'Settings'}).click();
    await waitForText(phone, 'Get Pro');

    expect(
      await captureVerification(phone, () =>
        pressButton(phone, 'Restore purchase'),
      ),
    ).toEqual({isPro: true});
    await waitForText(phone, 'Pro is unlocked');
    expect(phone.consoleErrors).toEqual([]);
  });

  it('stays unlocked across a restart until the server can verify the receipt', async () => {
    const phone = await openPhone({isOnline: false});
    await pressButton(phone, 'Lost Card');
    await pressButton(phone, 'Buy Pro');
    await waitForText(phone, 'Pro is unlocked');

    await phone.restart();
    await pressButton(phone, 'Lost Card');
    await waitForText(phone, 'I am lost. Please help me.');

    expect(
      await captureVerification(phone, () => phone.setOnline(true)),
    ).toEqual({isPro: true});
    expect(phone.consoleErrors).toEqual([]);
  });
});
