import {act, screen} from '@testing-library/react-native';
import {FAKE_DISPLAY_PRICE} from '../../dev/fakes/createFakeBilling';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {pressSettingsRow} from '../support/paidTier';
import {
  createSavedGate,
  createTestServices,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openPaywall(storeOutcome = 'purchased') {
  const services = await renderApp();
  services.billing.setOutcome(storeOutcome);
  await pressControl('Lost Card');
  return services;
}

describe('the paywall', () => {
  it.each(['Get Pro', 'Saved gates', 'Reminders', 'Lost Card'])(
    'opens with the store’s price from "%s" in Settings',
    async rowName => {
      await renderApp();

      await pressSettingsRow(rowName);

      expect(screen.getByText(FAKE_DISPLAY_PRICE)).toBeVisible();
    },
  );

  it('continues to the requested feature after a purchase, with the server unreachable', async () => {
    await openPaywall();

    await pressControl('Buy Pro');
    await pressControl('Continue');

    expect(screen.getByText(/^I am lost/)).toBeVisible();
  });

  it('unlocks when storage fails to write the purchase', async () => {
    const {storage} = await openPaywall();
    storage.setWriteFailing(true);

    await pressControl('Buy Pro');

    expect(screen.getByText('Pro is unlocked')).toBeVisible();
  });

  it.each([
    ['cancelled', 'Purchase cancelled. You were not charged.'],
    ['pending', 'Payment pending'],
    ['unreachable', 'The store could not be reached'],
  ])(
    'explains the outcome %s and stays locked',
    async (storeOutcome, expectedText) => {
      const {storage} = await openPaywall(storeOutcome);

      await pressControl('Buy Pro');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(storage.getEntries()).not.toHaveProperty('entitlement');
    },
  );

  it('restores a product that is already owned', async () => {
    await openPaywall('alreadyOwned');

    await pressControl('Buy Pro');

    expect(screen.getByText(/^You already own Pro/)).toBeOnTheScreen();
    expect(screen.getByText('Pro is unlocked')).toBeVisible();
  });

  it('unlocks when a pending payment completes', async () => {
    const {billing} = await openPaywall('pending');
    await pressControl('Buy Pro');

    await act(async () => billing.completePendingPurchase());

    expect(screen.getByText('Pro is unlocked')).toBeVisible();
  });

  it('loads the price again once the store is reachable', async () => {
    const {billing} = await openPaywall('unreachable');
    billing.setOutcome('purchased');

    await pressControl('Try again');

    expect(screen.getByText(FAKE_DISPLAY_PRICE)).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('a receipt that the server refuses', () => {
  beforeEach(async () => {
    const purchase = {
      platform: 'ios',
      receipt: 'refunded',
      transactionId: '1',
      purchasedAtMs: 0,
    };
    await renderApp(
      createTestServices(
        {
          entitlement: {isPro: true, purchase, isVerified: false},
          savedGates: [
            createSavedGate('mk-79'),
            createSavedGate('mk-84', {active: false}),
          ],
        },
        {httpTransport: createFakeServer()},
      ),
    );
  });

  it('locks the paid screens, with the reason', async () => {
    await pressControl('Lost Card');

    expect(screen.getByText('Purchase not valid')).toBeVisible();
  });

  it('deletes no saved gate', async () => {
    await pressControl('Switch gate');

    expect(screen.getByText(/2 of 10 saved/)).toBeVisible();
  });
});
