import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createSavedGate,
  createTestServices,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

function launchFromLink(url, savedGates = []) {
  const services = createTestServices({savedGates});
  services.links.emitLink(url);
  return renderApp(services);
}

describe('an opened link', () => {
  it('saves its gate when the user agrees', async () => {
    await launchFromLink('gatefinder://gate/madinah/8');

    await pressControl('Save');

    expect(
      screen.getByRole('button', {name: /^King Saud Gate 8, Your gate/}),
    ).toBeVisible();
  });

  it('saves nothing when the user cancels', async () => {
    await launchFromLink('gatefinder://gate/makkah/79');

    await pressControl('Cancel');

    expect(screen.getByText('No gate saved yet')).toBeVisible();
  });

  it('asks before it replaces a free user’s gate', async () => {
    await launchFromLink('gatefinder://gate/makkah/84', [
      createSavedGate('mk-79'),
    ]);

    await pressControl('Save');

    expect(
      screen.getByText('Gate 84 will replace King Fahd Gate 79.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['gatefinder://gate/makkah', /^The link is incomplete/],
    [
      'gatefinder://gate/makkah/998',
      /^The link names a gate that this app does not know/,
    ],
  ])('explains why %s fails', async (url, expectedMessage) => {
    await launchFromLink(url);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('survives the restart after a first choice of Arabic', async () => {
    const services = createFakeServices();
    services.links.emitLink('gatefinder://gate/makkah/79');
    await renderApp(services);

    await pressControl('العربية');
    await restartApp(services);

    expect(screen.getByText('باب الملك فهد')).toBeOnTheScreen();
  });

  it('is not offered again after its answer and a restart', async () => {
    const services = await launchFromLink('gatefinder://gate/makkah/79');

    await pressControl('Cancel');
    await restartApp(services);

    expect(screen.queryByText('Save this shared gate?')).toBeNull();
  });

  it('closes although storage fails to write', async () => {
    const services = await launchFromLink('gatefinder://gate/makkah/79');
    services.storage.setWriteFailing(true);

    await pressControl('Cancel');

    expect(screen.getByText('No gate saved yet')).toBeVisible();
  });

  it('keeps both gates after a purchase from "Keep both"', async () => {
    const services = await launchFromLink('gatefinder://gate/makkah/84', [
      createSavedGate('mk-79'),
    ]);
    await pressControl('Save');
    await pressControl('Keep both with Pro');
    await pressControl('Buy Pro');
    await pressControl('Continue');

    await pressControl('Save');

    expect(
      JSON.parse(services.storage.getEntries().savedGates).value,
    ).toMatchObject([{gateNumber: 84}, {gateNumber: 79}]);
  });

  it('returns to Home after replacing the gate whose details are open', async () => {
    const services = await renderApp(
      createTestServices({savedGates: [createSavedGate('mk-79')]}),
    );
    await pressControl(/Gate details$/);
    await act(async () =>
      services.links.emitLink('gatefinder://gate/makkah/84'),
    );

    await pressControl('Save');
    await pressControl('Replace');

    expect(screen.getByLabelText(/^Gate 84, Your gate/)).toBeVisible();
  });
});
