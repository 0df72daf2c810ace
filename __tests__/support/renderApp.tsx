import {getDoorway} from '@gate-finder/common/gates';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {createFakeStorage} from '../../dev/fakes/createFakeStorage';

jest.useFakeTimers();

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

/**
 * Returns the fakes of a phone set to English. `storedValues` maps a storage
 * key to its value in format version 1.
 */
export function createTestServices(
  storedValues: Record<string, unknown> = {},
  overrides: Partial<FakeServices> = {},
) {
  const entries = Object.entries({
    settings: {language: 'en'},
    ...storedValues,
  }).map(([key, value]) => [key, JSON.stringify({version: 1, value})]);
  return createFakeServices({
    storage: createFakeStorage(Object.fromEntries(entries)),
    ...overrides,
  });
}

export function createSavedGate(doorwayId: string, overrides = {}) {
  return {
    id: `saved-${doorwayId}`,
    doorwayId,
    gateNumber: getDoorway(doorwayId).gateNumbers[0],
    savedAt: '2027-01-07T06:00:00.000Z',
    method: 'pick',
    active: true,
    floor: null,
    shoeRack: '',
    photoFileName: null,
    ...overrides,
  };
}

/** Runs the timers that are due within `durationMs`, and every pending promise. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the phone's clock and its timers together. */
export async function advanceTime(services: FakeServices, durationMs: number) {
  services.clock.advanceTime(durationMs);
  await advanceTimers(durationMs);
}

export async function renderApp(
  services = createTestServices(),
  wrapper?: ComponentType,
) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
    {wrapper},
  );
  await advanceTimers();
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  services.layoutDirection.applyNextDirection();
  await renderApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTimers();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export async function emitFix(
  services: FakeServices,
  {lat, lng},
  accuracyM = 8,
) {
  const timestampMs = services.clock.getNowMs();
  await act(async () =>
    services.locationProvider.emitPosition({lat, lng, accuracyM, timestampMs}),
  );
}
