import {useStores} from '../contexts/StoresContext';
import {useObservable} from './useObservable';

export function useIsPro(): boolean {
  return useObservable(useStores().entitlement).isPro;
}
