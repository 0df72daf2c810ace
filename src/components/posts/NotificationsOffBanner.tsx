import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {usePermission} from '../../hooks/usePermission';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';

export function NotificationsOffBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();
  const {status, requestPermission} = usePermission('notifications');

  if (status === null || status === 'granted') {
    return null;
  }
  const canPrompt = status === 'requestable';
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      title={t('paid.reminders.notificationsOff')}
      message={t('items.matches.notificationsOffMessage')}>
      <AppButton
        variant="secondary"
        label={t(
          canPrompt
            ? 'paid.reminders.allowNotifications'
            : 'common.openSettings',
        )}
        onPress={canPrompt ? requestPermission : openSettings}
      />
    </Banner>
  );
}
