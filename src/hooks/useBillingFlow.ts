import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEntitlementService} from '../contexts/PaidTierProvider';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {
  runBillingAction,
  type BillingAction,
  type BillingOutcome,
  type BillingProblem,
} from '../services/entitlement/billingActions';

export interface BillingFlow {
  activeAction: BillingAction | null;
  /** What `BillingProblemDialog` is explaining. */
  problem: BillingProblem | null;
  /** Ignored while another action is active. */
  startAction(action: BillingAction): Promise<void>;
  dismissProblem(): void;
}

export function useBillingFlow(): BillingFlow {
  const {t} = useTranslation();
  const {billing, haptics, screenReader} = useServices();
  const entitlementService = useEntitlementService();
  const showMessage = useShowMessage();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const [problem, setProblem] = useState<BillingProblem | null>(null);

  function reportOutcome(outcome: BillingOutcome): void {
    switch (outcome) {
      case 'purchased':
        haptics.triggerSuccess();
        return screenReader.announceMessage(t('paid.unlockedTitle'));
      case 'restored':
      case 'alreadyOwned':
      case 'cancelled':
        return showMessage(t(`paid.outcome.${outcome}`));
      default:
        return setProblem(outcome);
    }
  }

  async function startAction(action: BillingAction): Promise<void> {
    if (activeAction === null) {
      setActiveAction(action);
      reportOutcome(
        await runBillingAction(action, billing, entitlementService),
      );
      setActiveAction(null);
    }
  }

  return {
    activeAction,
    problem,
    startAction,
    dismissProblem: () => setProblem(null),
  };
}
