import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/layout/Screen';
import {ProFeatureList} from '../components/paywall/ProFeatureList';
import {ProOffer} from '../components/paywall/ProOffer';
import {useIsPro} from '../hooks/useIsPro';
import type {PaidScreenName} from '../hooks/useOpenPaidScreen';

/** Without `nextScreenName`, Continue returns to the screen that opened the paywall. */
type PaywallScreenProps = StaticScreenProps<
  {nextScreenName: PaidScreenName} | undefined
>;

export function PaywallScreen({route}: PaywallScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();

  function leavePaywall(): void {
    if (route.params) {
      navigation.dispatch(StackActions.replace(route.params.nextScreenName));
    } else {
      navigation.goBack();
    }
  }

  if (!isPro) {
    return <ProOffer />;
  }
  return (
    <Screen
      title={t('paid.tierName')}
      footer={<AppButton label={t('paid.continue')} onPress={leavePaywall} />}>
      <EmptyState
        icon="checkCircle"
        title={t('paid.unlockedTitle')}
        message={t('paid.unlockedMessage')}
      />
      <ProFeatureList />
    </Screen>
  );
}
