export const LANGUAGES = ['ar', 'en', 'ur', 'id', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATEGORIES = [
  'shoes',
  'bag',
  'phone',
  'wallet',
  'keys',
  'document',
  'clothing',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const COLOURS = [
  'black',
  'white',
  'grey',
  'brown',
  'beige',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'gold',
  'silver',
  'other',
] as const;
export type Colour = (typeof COLOURS)[number];

export const REPORT_REASONS = [
  'showsPerson',
  'personalData',
  'offensive',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const STORE_PLATFORMS = ['ios', 'android'] as const;
export type StorePlatform = (typeof STORE_PLATFORMS)[number];

export const APPLICATION_ID = 'com.pilgrimgatefinder';
export const PRO_PRODUCT_ID = 'com.pilgrimgatefinder.pro';

/** Text lengths are counted by `countCharacters`. */
export const MAX_NOTE_LENGTH = 140;
export const MAX_DESCRIPTION_LENGTH = 200;

export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 8_000_000;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const FOUND_ITEM_LIFETIME_DAYS = 14;
export const LOST_ITEM_LIFETIME_DAYS = 30;
export const MAX_OPEN_LOST_ITEMS = 20;

/** The server's web pages. Each takes `?language=`. */
export const PAGE_PATHS = {
  privacy: '/privacy',
  terms: '/terms',
  accountDeletion: '/account-deletion',
} as const;
