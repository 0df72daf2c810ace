import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {createObservable} from '../../../src/utils/observable';
import {CONFIG_PATH, type PreviewConfig} from '../previewConfig';
import type {SystemSheetContent} from './components/SystemSheet';
import {createPhoneControls} from './createPhoneControls';
import {emulateFontScale} from './emulateFontScale';
import {applyScheduledReinstall} from './installation';
import {createPreviewServices} from './services/createPreviewServices';
import {createSettingsStore} from './settingsStore';

async function loadFont(family: string): Promise<void> {
  // The full weight range stops the browser from synthesising bold.
  const font = new FontFace(family, `url(/fonts/${family}.ttf)`, {
    weight: '100 900',
  });
  document.fonts.add(await font.load());
}

/** Removes the `link` parameter, so that a restart does not deliver it again. */
function consumeLaunchLink(): string | null {
  const url = new URL(window.location.href);
  const launchLink = url.searchParams.get('link');
  url.searchParams.delete('link');
  window.history.replaceState(null, '', url);
  return launchLink;
}

async function launchApp(): Promise<void> {
  const {apiUrl, fontFamilies}: PreviewConfig = await (
    await fetch(CONFIG_PATH)
  ).json();
  await Promise.all([applyScheduledReinstall(), ...fontFamilies.map(loadFont)]);

  const settings = createSettingsStore();
  settings.updateSettings({isForeground: true});
  const sheet = createObservable<SystemSheetContent | null>(null);
  const services = await createPreviewServices({
    settings,
    apiUrl,
    showSheet: sheet.setValue,
  });

  const launchLink = consumeLaunchLink();
  if (launchLink !== null) {
    services.links.emitLink(launchLink);
  }
  const {fontScale} = settings.getValue();
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  document.dir = services.layoutDirection.getDirection();

  // Loaded after emulateFontScale, because libraries capture Text as they load.
  const {
    PhoneScreen,
  }: typeof import('./components/PhoneScreen') = require('./components/PhoneScreen');
  const root = createRoot(document.getElementById('root')!);
  flushSync(() =>
    root.render(
      <PhoneScreen services={services} settings={settings} sheet={sheet} />,
    ),
  );
  window.phoneServices = services;
  window.phoneControls = createPhoneControls(settings, services);
}

launchApp();
