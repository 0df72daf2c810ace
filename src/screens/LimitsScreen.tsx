import {DOORWAYS} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Banner';
import {Screen} from '../components/layout/Screen';

export function LimitsScreen(): ReactElement {
  const {t} = useTranslation();
  const gateNumberCount = DOORWAYS.flatMap(
    doorway => doorway.gateNumbers,
  ).length;

  return (
    <Screen title={t('settings.limits.title')}>
      <Banner
        icon="map"
        title={t('settings.limits.unmappedTitle')}
        message={t('settings.limits.unmappedMessage', {gateNumberCount})}
      />
      <Banner
        icon="block"
        title={t('settings.limits.closuresTitle')}
        message={t('settings.limits.closuresMessage')}
      />
      <Banner
        icon="door"
        title={t('settings.limits.floorsTitle')}
        message={t('settings.limits.floorsMessage')}
      />
      <Banner
        icon="locateOff"
        title={t('settings.limits.gpsTitle')}
        message={t('settings.limits.gpsMessage')}
      />
    </Screen>
  );
}
