import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BillingFlow} from '../../hooks/useBillingFlow';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';

interface BillingProblemDialogProps {
  billingFlow: BillingFlow;
}

export function BillingProblemDialog({
  billingFlow,
}: BillingProblemDialogProps): ReactElement | null {
  const {t} = useTranslation();
  const {problem, dismissProblem} = billingFlow;
  return (
    problem && (
      <AppDialog
        title={t(`paid.problem.${problem}.title`)}
        message={t(`paid.problem.${problem}.message`)}
        onDismiss={dismissProblem}>
        <AppButton label={t('common.ok')} onPress={dismissProblem} />
      </AppDialog>
    )
  );
}
