import type {Language} from '@gate-finder/common/api';
import sharp from 'sharp';
import {pickGate} from './gateStops';
import {openTour} from './openTour';

const SCREEN_NAMES = [
  'ar-home',
  'en-home',
  'en-pick',
  'en-found',
  'en-calendar',
  'en-lost-card',
];
const SCALE = 1.5;
const WIDTH_PX = 390 * SCALE;
const HEIGHT_PX = 844 * SCALE;
const GAP_PX = 30;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH_PX}" height="${HEIGHT_PX}"><rect width="100%" height="100%" rx="54"/></svg>`,
);

async function captureScreens(previewUrl: string, language: Language) {
  const screens: Record<string, Buffer> = {};
  const tour = await openTour({
    previewUrl,
    language,
    deviceScaleFactor: SCALE,
    // In the courtyard, near gate 80.
    position: {lat: 21.42104, lng: 39.82422},
    async onStop(name, {page}) {
      screens[`${language}-${name}`] = await sharp(await page.screenshot())
        .composite([{input: CORNER_MASK, blend: 'dest-in'}])
        .toBuffer();
    },
  });
  const {phone, pressControls, pressTab, recordStop} = tour;

  await phone.chooseLanguage(language);
  await pressControls('gates.pickAction');
  await recordStop('pick', /^79$/);
  await pickGate(tour, 79);
  const isArabic = language === 'ar';
  await phone.setPosition(isArabic ? 'mk-3' : 'mk-45');
  await recordStop(
    'home',
    `guidance.followRing.${isArabic ? 'right' : 'left'}`,
  );
  await pressControls('paid.lostCard.tile', 'paid.buy', 'paid.continue');
  await recordStop('lost-card', 'paid.lostCard.line');
  await pressControls('common.close');
  await pressTab('FoundFeed');
  await phone.page.waitForFunction(() => document.images.length > 1);
  await recordStop('found', 'items.feed.title');
  await pressTab('Calendar');
  await recordStop('calendar', 'calendar.ramadan');
  await phone.close();
  return screens;
}

/** Returns a PNG of six screens in one row. The preview must have the sample posts. */
export async function createReadmePicture(previewUrl: string): Promise<Buffer> {
  const screens = {
    ...(await captureScreens(previewUrl, 'ar')),
    ...(await captureScreens(previewUrl, 'en')),
  };
  return sharp(
    SCREEN_NAMES.map(name => screens[name]),
    {join: {across: SCREEN_NAMES.length, shim: GAP_PX, background: '#0000'}},
  )
    .png({palette: true})
    .toBuffer();
}
