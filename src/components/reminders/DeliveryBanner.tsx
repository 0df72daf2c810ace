import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminderScheduler} from '../../contexts/PaidTierProvider';
import {useObservable} from '../../hooks/useObservable';
import {usePermission} from '../../hooks/usePermission';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';
import {NotificationsOffBanner} from '../NotificationsOffBanner';

/** Says why reminders will not appear, and offers the way to fix that. */
export function DeliveryBanner(): ReactElement {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  const scheduler = useReminderScheduler();
  const hasFailed = useObservable(scheduler.hasFailed);

  // The system's prompt changes the permission with no foreground event.
  useEffect(() => {
    scheduler.repairSchedule();
  }, [scheduler, permission.status]);

  return (
    <>
      <NotificationsOffBanner
        permission={permission}
        message={t('paid.reminders.notificationsOffMessage')}
      />
      {hasFailed && permission.status === 'granted' && (
        <Banner tone="error" message={t('paid.reminders.scheduleFailed')}>
          <AppButton
            variant="secondary"
            label={t('common.retry')}
            onPress={scheduler.repairSchedule}
          />
        </Banner>
      )}
    </>
  );
}
