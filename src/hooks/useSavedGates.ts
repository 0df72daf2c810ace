import {useStores} from '../contexts/StoresContext';
import {findActiveGate, type SavedGate} from '../model/savedGates';
import {useObservable} from './useObservable';

export function useSavedGates(): SavedGate[] {
  return useObservable(useStores().savedGates);
}

export function useActiveGate(): SavedGate | null {
  return findActiveGate(useSavedGates());
}
