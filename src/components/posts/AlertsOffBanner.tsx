import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../../hooks/usePermission';
import {NotificationsOffBanner} from '../NotificationsOffBanner';

export function AlertsOffBanner(): ReactElement {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  return (
    <NotificationsOffBanner
      permission={permission}
      message={t('items.matches.notificationsOffMessage')}
    />
  );
}
