import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminderScheduler} from '../../contexts/PaidTierProvider';
import {useObservable} from '../../hooks/useObservable';
import {usePermission} from '../../hooks/usePermission';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';
import {NotificationsOffBanner} from '../NotificationsOffBanner';

/** Says why reminders will be late or absent, and offers the way to fix that. */
export function DeliveryBanner(): ReactElement {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  const exactAlarms = usePermission('exactAlarms');
  const scheduler = useReminderScheduler();
  const hasFailed = useObservable(scheduler.hasFailed);

  // The system's prompt changes the permission with no foreground event.
  useEffect(() => {
    scheduler.rebuildSchedule();
  }, [scheduler, permission.status]);

  return (
    <>
      <NotificationsOffBanner
        permission={permission}
        message={t('paid.reminders.notificationsOffMessage')}
      />
      {exactAlarms.status === 'requestable' &&
        permission.status === 'granted' && (
          <Banner
            tone="warning"
            icon="clock"
            message={t('paid.reminders.exactAlarmsOff')}>
            <AppButton
              variant="secondary"
              label={t('paid.reminders.allowExactAlarms')}
              onPress={exactAlarms.requestPermission}
            />
          </Banner>
        )}
      {hasFailed && permission.status === 'granted' && (
        <Banner tone="error" message={t('paid.reminders.scheduleFailed')}>
          <AppButton
            variant="secondary"
            label={t('common.retry')}
            onPress={scheduler.rebuildSchedule}
          />
        </Banner>
      )}
    </>
  );
}
