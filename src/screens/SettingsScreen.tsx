import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/layout/Screen';
import {ListRow} from '../components/ListRow';
import {AccountSettingsRows} from '../components/settings/AccountSettingsRows';
import {MapAttribution} from '../components/settings/MapAttribution';
import {PaidSettingsRows} from '../components/settings/PaidSettingsRows';
import {useLanguage} from '../hooks/useLanguage';
import {LANGUAGE_NAMES} from '../i18n/languages';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();

  return (
    <Screen title={t('common.tabs.Settings')} isTab>
      <ListRow
        icon="language"
        title={t('settings.language')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <PaidSettingsRows />
      <ListRow
        icon="info"
        title={t('settings.limits.title')}
        onPress={() => navigation.navigate('Limits')}
      />
      <AccountSettingsRows />
      <MapAttribution />
    </Screen>
  );
}
