import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenExternal} from '../hooks/useOpenExternal';
import type {PermissionState} from '../hooks/usePermission';
import {AppButton} from './AppButton';
import {Banner} from './Banner';

interface NotificationsOffBannerProps {
  permission: PermissionState;
  /** What the user misses without notifications. */
  message: string;
}

/** Renders nothing while the permission is granted or still being checked. */
export function NotificationsOffBanner({
  permission,
  message,
}: NotificationsOffBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();
  const {status, requestPermission} = permission;
  if (status === null || status === 'granted') {
    return null;
  }

  const canRequest = status === 'requestable';
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      title={t('paid.reminders.notificationsOff')}
      message={message}>
      <AppButton
        variant="secondary"
        label={t(
          canRequest
            ? 'paid.reminders.requestNotifications'
            : 'common.openSettings',
        )}
        onPress={canRequest ? requestPermission : openSettings}
      />
    </Banner>
  );
}
