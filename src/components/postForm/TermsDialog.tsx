import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenServerPage} from '../../hooks/useOpenServerPage';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';

interface TermsDialogProps {
  onAccept(): void;
  onCancel(): void;
}

export function TermsDialog({
  onAccept,
  onCancel,
}: TermsDialogProps): ReactElement {
  const {t} = useTranslation();
  const openServerPage = useOpenServerPage();
  return (
    <AppDialog
      title={t('items.terms.title')}
      message={t('items.terms.message')}
      onDismiss={onCancel}>
      <AppButton
        variant="link"
        label={t('items.terms.read')}
        onPress={() => openServerPage('terms')}
      />
      <AppButton label={t('items.terms.accept')} onPress={onAccept} />
      <AppButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </AppDialog>
  );
}
