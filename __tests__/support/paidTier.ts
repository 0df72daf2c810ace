import {
  createSavedGate,
  createTestServices,
  pressControl,
  renderApp,
} from './renderApp';

/** Returns the fakes of an offline Pro user whose active gate is Makkah's 79. */
export function createProServices(storedValues = {}) {
  return createTestServices({
    entitlement: {
      isPro: true,
      isVerified: true,
      purchase: {
        platform: 'android',
        receipt: 'dev-1',
        transactionId: '1',
        purchasedAtMs: 0,
      },
    },
    savedGates: [createSavedGate('mk-79')],
    ...storedValues,
  });
}

export function renderProApp(storedValues = {}) {
  return renderApp(createProServices(storedValues));
}

export async function pressSettingsRow(name: string) {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}
