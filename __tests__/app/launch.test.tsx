import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {
  createSavedGate,
  createTestServices,
  emitFix,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

async function launchWithStoredText(key, text) {
  const services = createTestServices({savedGates: [createSavedGate('mk-79')]});
  await services.storage.setItem(key, text);
  return renderApp(services);
}

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  it('reads storage once', async () => {
    const services = await renderGuidance();

    expect(services.storage.getReadCount()).toBe(1);
  });

  it('asks for the gate again when its stored value is corrupt', async () => {
    await launchWithStoredText('savedGates', '{"version":1,"val');

    expect(
      screen.getByText(/^Your saved gate could not be read/),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Scan'})).toBeVisible();
  });

  it('moves a corrupt value to a backup key', async () => {
    const services = await launchWithStoredText('savedGates', 'corrupt');

    expect(Object.entries(services.storage.getEntries())).toContainEqual([
      expect.stringMatching(/^savedGates\.backup\./),
      'corrupt',
    ]);
  });

  it('keeps the saved gate when another store is corrupt', async () => {
    await launchWithStoredText('manualPosition', 'corrupt');

    expect(screen.getByText(/saved data could not be read/)).toBeVisible();
    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });

  it('guides to a gate that was saved before the dataset mapped it', async () => {
    const services = await renderGuidance('mk-62', {gateNumber: 79});

    await emitFix(services, getDoorway('mk-79'));

    expect(screen.getByText('You are at your gate')).toBeVisible();
  });

  it('repairs a layout direction that differs from the language’s, with no restart', async () => {
    const services = await renderApp(
      createTestServices({settings: {language: 'ar'}}),
    );

    expect(services.layoutDirection.getNextDirection()).toBe('rtl');
    expect(services.appLifecycle.getRestartCount()).toBe(0);
  });

  it('loads the saved gate on a retry after a failed read', async () => {
    const services = createTestServices({
      savedGates: [createSavedGate('mk-79')],
    });
    services.storage.setReadFailing(true);
    await renderApp(services);

    services.storage.setReadFailing(false);
    await pressControl(/Try again/);

    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });
});

describe('the error boundary', () => {
  it('keeps the saved gate’s number on screen', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderGuidance();
    services.haptics.triggerSuccess = () => {
      throw new Error('Haptics module missing');
    };

    await emitFix(services, getDoorway('mk-79'));

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(screen.getByText('79')).toBeVisible();
  });
});
