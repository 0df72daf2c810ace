import {createSavedGate, createTestServices, renderApp} from './renderApp';

/** Launches the app with one saved gate and the given location permission. */
export function renderGuidance(
  doorwayId = 'mk-79',
  {location = 'granted', ...gateOverrides} = {},
) {
  const services = createTestServices({
    savedGates: [createSavedGate(doorwayId, gateOverrides)],
  });
  services.permissions.setStatus('location', location);
  return renderApp(services);
}
