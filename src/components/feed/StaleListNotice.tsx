import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListView} from '../../hooks/usePagedList';
import {formatElapsedTime} from '../../i18n/formatMeasure';
import {ListRow} from '../ListRow';

const MAX_FRESH_AGE_MS = 15 * 60_000;

interface StaleListNoticeProps {
  view: ListView<unknown>;
  nowMs: number;
  onRetry(): void;
}

/** Dates the rows after a failed refresh, and old rows while a slow one runs. */
export function StaleListNotice({
  view: {items, status, fetchedAt},
  nowMs,
  onRetry,
}: StaleListNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const ageMs = fetchedAt ? nowMs - Date.parse(fetchedAt) : 0;
  const hasFailed = status === 'refreshFailed';
  const isStale =
    hasFailed || (status === 'refreshing' && ageMs > MAX_FRESH_AGE_MS);

  if (!isStale || items.length === 0) {
    return null;
  }
  return (
    <ListRow
      icon={hasFailed ? 'offline' : 'refresh'}
      title={
        fetchedAt
          ? t('items.list.lastUpdated', {time: formatElapsedTime(t, ageMs)})
          : t('items.list.failedTitle')
      }
      description={t(hasFailed ? 'items.list.retryHint' : 'common.loading')}
      onPress={onRetry}
    />
  );
}
