import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteAccount} from '../../contexts/AccountProvider';
import {useServices} from '../../contexts/ServicesContext';
import {useShowMessage} from '../../contexts/SnackbarContext';
import type {DeletionOutcome} from '../../services/account/deleteAccount';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {AppText} from '../AppText';

interface DeleteAccountDialogProps {
  onClose(): void;
}

/** It cannot be dismissed during the deletion, which cannot be cancelled. */
export function DeleteAccountDialog({
  onClose,
}: DeleteAccountDialogProps): ReactElement {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const deleteAccount = useDeleteAccount();
  const showMessage = useShowMessage();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<DeletionOutcome | null>(null);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    setFailure(null);
    const outcome = await deleteAccount();
    if (outcome === 'deleted') {
      showMessage(t('account.deletion.deleted'));
    } else {
      setIsDeleting(false);
      setFailure(outcome);
      screenReader.announceMessage(t(`account.deletion.${outcome}`));
    }
  }

  return (
    <AppDialog
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      onDismiss={isDeleting ? () => undefined : onClose}>
      {failure && (
        <AppText role="alert" variant="bodyStrong" color="error" isCentered>
          {t(`account.deletion.${failure}`)}
        </AppText>
      )}
      <AppButton
        variant="danger"
        label={t('account.deleteConfirm')}
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
      {!isDeleting && (
        <AppButton
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
      )}
    </AppDialog>
  );
}
