import type {Language, PAGE_PATHS} from '@gate-finder/common/api';
import {ar} from './text/ar';
import {en} from './text/en';
import {id} from './text/id';
import {tr} from './text/tr';
import {ur} from './text/ur';

export type PageName = keyof typeof PAGE_PATHS;

export interface PageText {
  direction: 'ltr' | 'rtl';
  appName: string;
  contactHeading: string;
  /** Shown when CONTACT_EMAIL is not set. */
  contactFallback: string;
  pages: Record<
    PageName,
    {title: string; sections: [heading: string, paragraph: string][]}
  >;
}

export const PAGE_TEXTS: Record<Language, PageText> = {ar, en, ur, id, tr};
