import {useNavigation} from '@react-navigation/native';
import {useIsPro} from './useIsPro';

export type PaidScreenName = 'LostCard' | 'Reminders' | 'SavedGates';

/** Returns a function that opens a paid screen, through the paywall for a free user. */
export function useOpenPaidScreen(): (screenName: PaidScreenName) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();

  return screenName =>
    isPro
      ? navigation.navigate(screenName)
      : navigation.navigate('Paywall', {nextScreenName: screenName});
}
