// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type {Language} from '@gate-finder/common/api';
import {createInstance, type i18n as I18n} from 'i18next';
import {DEFAULT_LANGUAGE} from './languages';
import * as ar from './locales/ar';
import * as en from './locales/en';
import * as id from './locales/id';
import * as tr from './locales/tr';
import * as ur from './locales/ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** `language` is null until the user has chosen one. */
export function createI18n(language: Language | null): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: {escapeValue: false},
    resources: {
      ar: {translation: ar},
      en: {translation: en},
      id: {translation: id},
      tr: {translation: tr},
      ur: {translation: ur},
    },
  });
  return i18n;
}
