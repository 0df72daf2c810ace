import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminderScheduler} from '../../contexts/PaidTierProvider';
import {useObservable} from '../../hooks/useObservable';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {usePermission} from '../../hooks/usePermission';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';

/** Says why reminders will not appear, and offers the way to fix that. */
export function DeliveryBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();
  const {status, requestPermission} = usePermission('notifications');
  const scheduler = useReminderScheduler();
  const hasFailed = useObservable(scheduler.hasFailed);

  // The system's prompt changes the permission with no foreground event.
  useEffect(() => {
    scheduler.repairSchedule();
  }, [scheduler, status]);

  if (status !== null && status !== 'granted') {
    const canRequest = status === 'requestable';
    return (
      <Banner
        tone="warning"
        icon="bellOff"
        title={t('paid.reminders.notificationsOff')}
        message={t('paid.reminders.notificationsOffMessage')}>
        <AppButton
          variant="secondary"
          label={t(
            canRequest
              ? 'paid.reminders.allowNotifications'
              : 'common.openSettings',
          )}
          onPress={canRequest ? requestPermission : openSettings}
        />
      </Banner>
    );
  }
  if (hasFailed) {
    return (
      <Banner tone="error" message={t('paid.reminders.scheduleFailed')}>
        <AppButton
          variant="secondary"
          label={t('common.retry')}
          onPress={scheduler.repairSchedule}
        />
      </Banner>
    );
  }
  return null;
}
