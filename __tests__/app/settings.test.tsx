import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {pressControl, renderApp, restartApp} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

describe('the language choice', () => {
  it.each([
    ['العربية', 'لم تحفظ بابًا بعد'],
    ['English', 'No gate saved yet'],
    ['اردو', 'ابھی کوئی گیٹ محفوظ نہیں'],
    ['Bahasa Indonesia', 'Belum ada pintu tersimpan'],
    ['Türkçe', 'Henüz kayıtlı kapı yok'],
  ])('opens Home in %s after one tap', async (languageName, expectedText) => {
    await renderApp(createFakeServices());

    await pressControl(languageName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('restarts once when the direction changes', async () => {
    const services = await renderApp(createFakeServices());

    await pressControl('العربية');
    await restartApp(services);

    expect(services.layoutDirection.getDirection()).toBe('rtl');
    expect(services.appLifecycle.getRestartCount()).toBe(1);
  });

  it('does not restart when the language fails to save', async () => {
    const services = await renderApp(createFakeServices());
    services.storage.setWriteFailing(true);

    await pressControl('العربية');

    expect(services.appLifecycle.getRestartCount()).toBe(0);
  });

  it('changes from Settings without a restart when the direction stays', async () => {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Language');

    await pressControl('Türkçe');

    expect(screen.getByRole('heading', {name: 'Dil'})).toBeVisible();
    expect(services.appLifecycle.getRestartCount()).toBe(0);
  });
});

describe('Settings', () => {
  it('credits the map data', async () => {
    await renderApp();

    await pressControl('Settings', 'tab');

    expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  });

  it('states how many gate numbers the app knows', async () => {
    await renderApp();
    await pressControl('Settings', 'tab');

    await pressControl("What this app doesn't know");

    expect(screen.getByText(/^We know 240 gate numbers/)).toBeVisible();
  });
});

describe('Help', () => {
  it('calls 911', async () => {
    const services = await renderApp();
    await pressControl('Help');

    await pressControl('Call 911');

    expect(services.links.getOpenedUrls()).toEqual(['tel:911']);
  });

  it('says when the phone cannot start the call', async () => {
    const services = await renderGuidance();
    services.links.setFailing(true);
    await pressControl('Help');

    await pressControl('Call 911');

    expect(
      screen.getByText(/^The call could not start. Dial .911. yourself/),
    ).toBeOnTheScreen();
  });
});
