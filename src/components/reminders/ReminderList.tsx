import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNowMs} from '../../hooks/useNowMs';
import {useSavedGates} from '../../hooks/useSavedGates';
import {listReminderEntries, type Reminder} from '../../model/reminders';
import {AppText} from '../AppText';
import {EmptyState} from '../EmptyState';
import {DeliveryBanner} from './DeliveryBanner';
import {ReminderCard} from './ReminderCard';

const REFRESH_INTERVAL_MS = 10_000;

interface ReminderListProps {
  reminders: Reminder[];
}

export function ReminderList({reminders}: ReminderListProps): ReactElement {
  const {t} = useTranslation();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const entries = listReminderEntries(reminders, useSavedGates(), nowMs);

  return (
    <>
      <DeliveryBanner />
      {entries.map(entry => (
        <ReminderCard key={entry.reminder.id} entry={entry} />
      ))}
      {entries.length === 0 ? (
        <EmptyState
          icon="bell"
          title={t('paid.reminders.emptyTitle')}
          message={t('paid.reminders.emptyMessage')}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('paid.reminders.deliveryNote')}
        </AppText>
      )}
    </>
  );
}
