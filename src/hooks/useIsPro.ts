import {useEntitlementService} from '../contexts/PaidTierProvider';
import {useStores} from '../contexts/StoresContext';
import {useObservable} from './useObservable';

export function useIsPro(): boolean {
  const {isPro} = useObservable(useStores().entitlement);
  const unsavedPurchase = useObservable(
    useEntitlementService().unsavedPurchase,
  );
  return isPro || unsavedPurchase !== null;
}
