import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBillingFlow} from '../../hooks/useBillingFlow';
import {useIsPro} from '../../hooks/useIsPro';
import {useOpenPaidScreen} from '../../hooks/useOpenPaidScreen';
import {ListRow} from '../ListRow';
import {BillingProblemDialog} from '../paywall/BillingProblemDialog';

const FEATURE_ROWS = [
  {screenName: 'SavedGates', icon: 'door', titleKey: 'gates.savedGatesTitle'},
  {screenName: 'Reminders', icon: 'bell', titleKey: 'paid.reminders.title'},
  {screenName: 'LostCard', icon: 'lostCard', titleKey: 'paid.lostCard.title'},
] as const;

export function PaidSettingsRows(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const openPaidScreen = useOpenPaidScreen();
  const billingFlow = useBillingFlow();

  return (
    <>
      {FEATURE_ROWS.map(({screenName, icon, titleKey}) => (
        <ListRow
          key={screenName}
          icon={icon}
          title={t(titleKey)}
          description={isPro ? undefined : t('paid.needsPro')}
          onPress={() => openPaidScreen(screenName)}
        />
      ))}
      <ListRow
        icon={isPro ? 'checkCircle' : 'star'}
        title={t(isPro ? 'paid.unlockedTitle' : 'paid.getPro')}
        description={isPro ? undefined : t('paid.payOnce')}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon="refresh"
        title={t('paid.restore')}
        description={t(
          billingFlow.activeAction ? 'paid.restoring' : 'paid.restoreHint',
        )}
        onPress={() => billingFlow.startAction('restore')}
      />
      <BillingProblemDialog billingFlow={billingFlow} />
    </>
  );
}
