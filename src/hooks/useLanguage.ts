import type {Language} from '@gate-finder/common/api';
import {useTranslation} from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
