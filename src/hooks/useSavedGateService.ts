import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';
import {
  createSavedGateService,
  type SavedGateService,
} from '../services/savedGates/savedGateService';

export function useSavedGateService(): SavedGateService {
  return createSavedGateService(useStores().savedGates, useServices());
}
