import {getDoorway} from '@gate-finder/common/gates';
import {act, screen} from '@testing-library/react-native';
import {
  createTestServices,
  emitFix,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

async function readSign(services, text) {
  services.textRecognizer.setLines([{text, heightPx: 80}]);
  await pressControl('Read the sign');
}

async function openScan({doorwayId = 'mk-80', camera = 'granted'} = {}) {
  const services = createTestServices();
  services.permissions.setStatus('camera', camera);
  await renderApp(services);
  await pressControl('Scan');
  if (doorwayId) {
    await emitFix(services, getDoorway(doorwayId));
  }
  return services;
}

describe('Scan', () => {
  it('saves a gate in three taps', async () => {
    await readSign(await openScan(), 'KING FAHD GATE 79');
    await pressControl('Confirm');

    expect(
      screen.getByRole('button', {name: /^King Fahd Gate 79, Your gate/}),
    ).toBeVisible();
  });

  it('stores nothing before Confirm', async () => {
    const services = await openScan();

    await readSign(services, 'GATE 79');

    expect(services.storage.getEntries().savedGates).toBeUndefined();
  });

  it('names the gate that Confirm replaces', async () => {
    const services = await renderGuidance('mk-84');
    await pressControl('Save gate');

    await readSign(services, 'KING FAHD GATE 79');

    expect(
      screen.getByText('King Fahd Gate 79 will replace Gate 84.'),
    ).toBeVisible();
  });

  it('asks for the mosque when a bare number is read without a position', async () => {
    await readSign(await openScan({doorwayId: null}), '21');

    await pressControl('Madinah');

    expect(screen.getByText('Prophet’s Mosque')).toBeVisible();
  });

  it('blocks a double tap on a mosque from confirming the match', async () => {
    await readSign(await openScan({doorwayId: null}), '21');

    await pressControl('Madinah');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('offers only the list for text that is not a gate sign', async () => {
    await readSign(await openScan(), 'TOILETS 3');

    expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
    expect(screen.getByRole('button', {name: 'Pick from list'})).toBeVisible();
  });

  it('offers to save a number that the map lacks', async () => {
    await readSign(await openScan(), 'GATE 50');

    expect(screen.getByRole('button', {name: 'Save gate 50'})).toBeVisible();
  });

  it('reports a recogniser that fails', async () => {
    const services = await openScan();
    services.textRecognizer.setFailing(true);

    await pressControl('Read the sign');

    expect(screen.getByText('The sign could not be read')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Scan again'})).toBeVisible();
  });

  it('reports a camera that fails', async () => {
    const services = await openScan();

    await act(async () =>
      services.CameraPreview.emitError(new Error('Camera in use')),
    );

    expect(screen.getByText('The sign could not be read')).toBeVisible();
  });

  it.each([false, true])(
    'deletes the capture (recogniser failing: %s)',
    async isFailing => {
      const services = await openScan();
      services.textRecognizer.setFailing(isFailing);

      await readSign(services, 'GATE 79');

      expect(services.photoFiles.getTemporaryUris()).toEqual([]);
    },
  );

  it('asks for the camera when it opens', async () => {
    const services = await openScan({camera: 'requestable'});

    expect(services.permissions.getPromptedNames()).toEqual(['camera']);
  });

  it('acceptance check 5: explains a denied camera and links to Pick', async () => {
    await openScan({camera: 'blocked'});

    expect(
      screen.getByText(/^It reads the number on the gate’s sign/),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
    await pressControl('Pick from list');
    expect(screen.getByText('Pick your gate')).toBeVisible();
  });
});
