import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {Screen} from '../components/layout/Screen';
import {LanguageList} from '../components/settings/LanguageList';
import {useLanguage} from '../hooks/useLanguage';

export function LanguageScreen(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <Screen title={t('settings.language')}>
      <LanguageList selectedLanguage={language} />
      <AppText color="textSecondary">{t('settings.languageRestart')}</AppText>
    </Screen>
  );
}
