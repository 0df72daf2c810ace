import type {Language} from '@gate-finder/common/api';
import type {Browser, Locator, Page} from 'playwright-core';
import {
  ALL_GRANTED,
  type PermissionStatuses,
} from '../../dev/fakes/createFakePermissions';
import {
  DEFAULT_PHONE_ID,
  getSettingsKey,
  type PhoneSettings,
} from '../../dev/preview/phoneSettings';
import {chooseLanguage, launchApp} from './appLaunch';
import {type CollectedErrors, collectErrors} from './collectErrors';
import {launchChromium} from './launchChromium';
import {pickDateTime} from './pickDateTime';
import {createRemoteControls, type RemoteControls} from './remoteControls';

export interface PhoneOptions extends Partial<
  Omit<PhoneSettings, 'permissions' | 'clockOffsetMs' | 'isForeground'>
> {
  /** Defaults to the PREVIEW_URL environment variable. */
  previewUrl?: string;
  /** Defaults to English. With null, the app stays on the language screen. */
  language?: Language | null;
  width?: number;
  height?: number;
  /** Pixels per point in screenshots. */
  deviceScaleFactor?: number;
  timezoneId?: string;
  nowMs?: number;
  permissions?: Partial<PermissionStatuses>;
}

export interface Phone extends RemoteControls, CollectedErrors {
  /** Shows the app alone, with no frame or panel. */
  page: Page;
  /** Clicking a banner presses its notification. */
  notificationBanners: Locator;
  chooseLanguage(language: Language): Promise<void>;
  pickDateTime(date: Date | number): Promise<void>;
  /** Closes the sheet that shows a shared text or an opened URL. */
  dismissSheet(): Promise<void>;
  /** With `link`, that link launches the app. */
  restart(options?: {link?: string}): Promise<void>;
  /** Erases the app's data, launches it and chooses the initial language again. */
  reinstall(): Promise<void>;
  close(): Promise<void>;
}

const launchedBrowsers: Browser[] = [];

export async function closeAllPhones(): Promise<void> {
  await Promise.all(launchedBrowsers.splice(0).map(browser => browser.close()));
}

/** Launches a new installation of the app, in a browser of its own. */
export async function openPhone({
  previewUrl = process.env.PREVIEW_URL,
  language = 'en',
  width = 390,
  height = 844,
  deviceScaleFactor = 1,
  timezoneId = 'Asia/Riyadh',
  nowMs,
  permissions,
  ...otherSettings
}: PhoneOptions = {}): Promise<Phone> {
  if (!previewUrl) {
    throw new Error('openPhone needs the previewUrl option or PREVIEW_URL');
  }
  const {origin} = new URL(previewUrl);
  const browser = await launchChromium();
  launchedBrowsers.push(browser);

  const settings: Partial<PhoneSettings> = {
    ...otherSettings,
    permissions: {...ALL_GRANTED, ...permissions},
    clockOffsetMs: nowMs === undefined ? 0 : nowMs - Date.now(),
  };
  const localStorage = [
    {name: getSettingsKey(DEFAULT_PHONE_ID), value: JSON.stringify(settings)},
  ];
  const page = await browser.newPage({
    viewport: {width, height},
    deviceScaleFactor,
    timezoneId,
    storageState: {cookies: [], origins: [{origin, localStorage}]},
  });
  const errors = collectErrors(page, origin);

  async function runFirstLaunch(): Promise<void> {
    await launchApp(page, origin);
    if (language !== null) {
      await chooseLanguage(page, language);
    }
  }

  try {
    await runFirstLaunch();
  } catch (error) {
    await browser.close();
    throw new Error(
      ['The app did not launch.', ...errors.consoleErrors, error].join('\n'),
    );
  }

  const controls = createRemoteControls(page);
  return {
    ...controls,
    ...errors,
    page,
    notificationBanners: page.getByTestId('notification'),
    chooseLanguage: value => chooseLanguage(page, value),
    pickDateTime: date => pickDateTime(page, date),
    dismissSheet: () =>
      page.getByRole('button', {name: 'Dismiss sheet'}).click(),
    restart: ({link} = {}) => launchApp(page, origin, link),
    async reinstall() {
      await controls.scheduleReinstall();
      await runFirstLaunch();
    },
    close: () => browser.close(),
  };
}
