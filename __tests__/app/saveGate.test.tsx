import {getDoorway} from '@gate-finder/common/gates';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTimers,
  createSavedGate,
  createTestServices,
  emitFix,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function pickGate(query, rowName) {
  await enterText('Gate number or name', query);
  await pressControl(rowName);
}

async function pickSecondGate() {
  const services = await renderApp(
    createTestServices({savedGates: [createSavedGate('mk-79')]}),
  );
  await pressControl('Save gate');
  await pressControl('Pick from list');
  await pickGate('84', /^Gate 84/);
  return services;
}

describe('saving a gate', () => {
  it('acceptance check 1: shows Scan and Pick on a fresh, offline install', async () => {
    await renderApp();

    expect(screen.getByText('No gate saved yet')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Scan'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Pick'})).toBeVisible();
  });

  it('shows the picked gate after a restart', async () => {
    const services = await renderApp();
    await pressControl('Pick');
    await pickGate('79', /^King Fahd Gate 79/);

    await restartApp(services);

    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });

  it('sends no request between launch and guidance', async () => {
    const services = await renderApp();
    await pressControl('Pick');
    await pickGate('79', /^King Fahd Gate 79/);
    await emitFix(services, getDoorway('mk-79'));

    expect(screen.getByText('You are at your gate')).toBeVisible();
    expect(services.httpTransport.getRequestCount()).toBe(0);
  });

  it('acceptance check 6: replaces a free user’s gate after a confirmation', async () => {
    const services = await pickSecondGate();
    expect(
      screen.getByText('Gate 84 will replace King Fahd Gate 79.'),
    ).toBeOnTheScreen();

    await pressControl('Replace');

    expect(
      screen.getByRole('button', {name: /^Gate 84, Your gate/}),
    ).toBeVisible();
    expect(
      JSON.parse(services.storage.getEntries().savedGates).value,
    ).toHaveLength(1);
  });

  it('keeps the old gate when the replacement is cancelled', async () => {
    await pickSecondGate();

    await pressControl('Cancel');
    await pressControl('Back');

    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });

  it('reports a failed write and keeps the old gate', async () => {
    const services = await pickSecondGate();
    services.storage.setWriteFailing(true);

    await pressControl('Replace');
    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });

  it('saves only the first of two rows that are tapped during one write', async () => {
    const services = await renderApp();
    await pressControl('Pick');

    fireEvent.press(screen.getByLabelText(/^Gate 2\b/));
    fireEvent.press(screen.getByLabelText(/^Gate 4\b/));
    await advanceTimers();

    expect(
      JSON.parse(services.storage.getEntries().savedGates).value,
    ).toMatchObject([{gateNumber: 2}]);
  });
});
