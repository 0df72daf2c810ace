import {DATASET_VERSION} from '@gate-finder/common/gates';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/layout/Screen';
import {ListRow} from '../components/ListRow';
import {AccountSettingsRows} from '../components/settings/AccountSettingsRows';
import {PaidSettingsRows} from '../components/settings/PaidSettingsRows';
import {useLanguage} from '../hooks/useLanguage';
import {useOpenExternal} from '../hooks/useOpenExternal';
import {isolateLeftToRight} from '../i18n/bidi';
import {LANGUAGE_NAMES} from '../i18n/languages';

const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const {openWebPage} = useOpenExternal();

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
      <ListRow
        icon="map"
        title={t('settings.attribution')}
        description={t('settings.datasetVersion', {
          version: isolateLeftToRight(String(DATASET_VERSION)),
        })}
        onPress={() => openWebPage(MAP_COPYRIGHT_URL)}
      />
      <AccountSettingsRows />
    </Screen>
  );
}
