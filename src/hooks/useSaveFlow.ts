import {useRef, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {Gate} from '../model/gate';
import {listReplacementCandidates, type SavedGate} from '../model/savedGates';
import type {SaveRequest} from '../services/savedGates/savedGateService';
import {useIsPro} from './useIsPro';
import {useReturnHome} from './useReturnHome';
import {useSavedGates} from './useSavedGates';
import {useSavedGateService} from './useSavedGateService';
import {useTryWrite} from './useTryWrite';

export interface SaveFlow {
  /** The request that `ReplaceGateDialog` is asking about. */
  pendingRequest: SaveRequest | null;
  listCandidates(gate: Gate): SavedGate[];
  /** Saves at once when no gate has to be replaced, and otherwise asks. */
  requestSave(request: SaveRequest): void;
  /** Saves, then returns to Home. */
  confirmSave(request: SaveRequest, replacedGateId?: string): Promise<void>;
  cancelSave(): void;
}

export function useSaveFlow(): SaveFlow {
  const {haptics} = useServices();
  const savedGateService = useSavedGateService();
  const savedGates = useSavedGates();
  const isPro = useIsPro();
  const tryWrite = useTryWrite();
  const returnHome = useReturnHome();
  const [pendingRequest, setPendingRequest] = useState<SaveRequest | null>(
    null,
  );
  const isSaving = useRef(false);

  function listCandidates(gate: Gate): SavedGate[] {
    return listReplacementCandidates(savedGates, gate, isPro);
  }

  async function confirmSave(
    request: SaveRequest,
    replacedGateId?: string,
  ): Promise<void> {
    // During a write `savedGates` is stale, so a second save could pass the limit.
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    setPendingRequest(null);
    const isSaved = await tryWrite(
      savedGateService.saveGate(request, replacedGateId),
    );
    isSaving.current = false;
    if (isSaved) {
      haptics.triggerSuccess();
      returnHome();
    }
  }

  function requestSave(request: SaveRequest): void {
    if (listCandidates(request.gate).length === 0) {
      confirmSave(request);
    } else {
      setPendingRequest(request);
    }
  }

  return {
    pendingRequest,
    listCandidates,
    requestSave,
    confirmSave,
    cancelSave: () => setPendingRequest(null),
  };
}
