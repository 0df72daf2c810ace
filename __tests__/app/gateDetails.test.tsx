import {screen} from '@testing-library/react-native';
import {enterText, pressControl, restartApp} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

async function openGateDetails() {
  const services = await renderGuidance();
  await pressControl(/Gate details$/);
  return services;
}

describe('gate details', () => {
  it('shows the floor and shoe rack on Home after a restart', async () => {
    const services = await openGateDetails();

    await pressControl('First floor', 'radio');
    await enterText('Shoe rack number', ' ١٢ ');
    await restartApp(services);

    expect(
      screen.getByText('Your gate · First floor · Shoe rack 12'),
    ).toBeVisible();
  });

  it('refuses an oversized shoe rack number', async () => {
    await openGateDetails();

    await enterText('Shoe rack number', '1'.repeat(13));

    expect(
      screen.getByText('Too long to save. Use 12 characters or fewer.'),
    ).toBeVisible();
  });

  it('keeps one file when the photo is retaken', async () => {
    const services = await openGateDetails();

    await pressControl('Take photo');
    await pressControl('Take photo');

    expect(await services.photoFiles.listPhotos()).toHaveLength(1);
    expect(services.photoFiles.getTemporaryUris()).toEqual([]);
  });

  it('leaves no file when the photo fails to save', async () => {
    const services = await openGateDetails();
    services.storage.setWriteFailing(true);

    await pressControl('Choose photo');

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });

  it('explains a denied camera', async () => {
    const services = await openGateDetails();
    services.permissions.setStatus('camera', 'blocked');

    await pressControl('Take photo');

    expect(screen.getByText(/^Allow the camera/)).toBeVisible();
  });

  it('deletes the photo with its gate', async () => {
    const services = await openGateDetails();
    await pressControl('Take photo');

    await pressControl('Delete this gate');
    await pressControl('Delete');

    expect(screen.getByText('No gate saved yet')).toBeVisible();
    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });

  it('shares a sentence and a link, without the private details', async () => {
    const services = await openGateDetails();
    await enterText('Shoe rack number', '12');

    await pressControl('Share this gate');
    await pressControl('Send as a message');

    expect(services.sharing.getSharedTexts()).toEqual([
      'Meet at King Fahd Gate 79, Grand Mosque, Makkah.\ngatefinder://gate/makkah/79',
    ]);
  });
});
