import {screen} from '@testing-library/react-native';
import {
  createSavedGate,
  createTestServices,
  pressControl,
  renderApp,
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
});
