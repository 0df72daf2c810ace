import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../AppButton';
import {EmptyState} from '../EmptyState';

interface ConnectionErrorStateProps {
  onRetry(): void;
}

export function ConnectionErrorState({
  onRetry,
}: ConnectionErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="offline"
      title={t('items.list.failedTitle')}
      message={t('items.list.failedMessage')}>
      <AppButton
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
