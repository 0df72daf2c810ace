import type {Language} from '@gate-finder/common/api';
import type {Direction} from '../types/device';

export const DEFAULT_LANGUAGE: Language = 'ar';

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ar: 'العربية',
  en: 'English',
  ur: 'اردو',
  id: 'Bahasa Indonesia',
  tr: 'Türkçe',
};

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' || language === 'ur' ? 'rtl' : 'ltr';
}
