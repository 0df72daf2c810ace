import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStores} from '../../contexts/StoresContext';
import {useBillingFlow} from '../../hooks/useBillingFlow';
import {useObservable} from '../../hooks/useObservable';
import {colors, radii, spacing} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Card} from '../Card';
import {Screen} from '../layout/Screen';
import {BillingProblemDialog} from './BillingProblemDialog';
import {ProFeatureList} from './ProFeatureList';
import {StorePrice} from './StorePrice';

export function ProOffer(): ReactElement {
  const {t} = useTranslation();
  const billingFlow = useBillingFlow();
  const {activeAction, startAction} = billingFlow;
  // A free user has a stored purchase only when the server has refused it.
  const refusedPurchase = useObservable(useStores().entitlement).purchase;

  return (
    <Screen
      title={t('paid.tierName')}
      footer={
        <AppButton
          icon="star"
          label={t('paid.buy')}
          isBusy={activeAction === 'purchase'}
          onPress={() => startAction('purchase')}
        />
      }>
      {refusedPurchase && (
        <Banner
          tone="warning"
          title={t('paid.problem.refused.title')}
          message={t('paid.problem.refused.message')}
        />
      )}
      <Card style={styles.priceCard}>
        <AppText role="heading" variant="subtitle" isCentered>
          {t('paid.payOnce')}
        </AppText>
        <StorePrice />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('paid.noSubscription')}
        </AppText>
      </Card>
      <ProFeatureList />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('paid.alwaysFree')}
      </AppText>
      <AppButton
        variant="secondary"
        icon="refresh"
        label={t('paid.restore')}
        isBusy={activeAction === 'restore'}
        onPress={() => startAction('restore')}
      />
      <BillingProblemDialog billingFlow={billingFlow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  priceCard: {
    gap: spacing.xs,
    borderWidth: 2,
    borderColor: colors.gold,
    borderRadius: radii.xl,
  },
});
