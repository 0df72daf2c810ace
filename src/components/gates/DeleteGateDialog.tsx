import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedGateService} from '../../hooks/useSavedGateService';
import {useTryWrite} from '../../hooks/useTryWrite';
import {formatGateLabel} from '../../i18n/formatGate';
import type {SavedGate} from '../../model/savedGates';
import {ConfirmDialog} from '../ConfirmDialog';

interface DeleteGateDialogProps {
  savedGate: SavedGate;
  onClose(): void;
}

export function DeleteGateDialog({
  savedGate,
  onClose,
}: DeleteGateDialogProps): ReactElement {
  const {t} = useTranslation();
  const {deleteGate} = useSavedGateService();
  const tryWrite = useTryWrite();

  return (
    <ConfirmDialog
      title={t('gates.deleteTitle', {name: formatGateLabel(t, savedGate)})}
      message={t('gates.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => {
        onClose();
        tryWrite(deleteGate(savedGate.id));
      }}
      onCancel={onClose}
    />
  );
}
