import {PRO_ENTITLEMENT} from './itemPhone';
import {
  createSavedGate,
  createTestServices,
  pressControl,
  renderApp,
} from './renderApp';

/** Returns the fakes of an offline Pro user whose active gate is Makkah's 79. */
export function createProServices(storedValues = {}) {
  return createTestServices({
    entitlement: PRO_ENTITLEMENT,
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
