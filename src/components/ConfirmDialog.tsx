import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from './AppButton';
import {AppDialog} from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AppDialog title={title} message={message} onDismiss={onCancel}>
      <AppButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <AppButton
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </AppDialog>
  );
}
