import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Gate} from '../../model/gate';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {GateCard} from './GateCard';

interface SaveGateDialogProps {
  title: string;
  gate: Gate;
  onSave(): void;
  onCancel(): void;
}

export function SaveGateDialog({
  title,
  gate,
  onSave,
  onCancel,
}: SaveGateDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <GateCard gate={gate} />
      <AppButton label={t('common.save')} onPress={onSave} />
      <AppButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </AppDialog>
  );
}
