import type {Coordinates, MosqueId} from '@gate-finder/common/gates';
import {useState} from 'react';
import {getMosqueId} from '../model/gate';
import {findCityMosque} from '../model/geometry';
import {useActiveGate} from './useSavedGates';

/** Until the user chooses, selects the city of `position`, then the saved gate's. */
export function useMosqueSelection(
  position: Coordinates | null,
): [MosqueId, (mosqueId: MosqueId) => void] {
  const activeGate = useActiveGate();
  const [chosenMosqueId, setChosenMosqueId] = useState<MosqueId | null>(null);

  const nearbyMosqueId = position && findCityMosque(position);
  const savedMosqueId = activeGate && getMosqueId(activeGate);
  return [
    chosenMosqueId ?? nearbyMosqueId ?? savedMosqueId ?? 'makkah',
    setChosenMosqueId,
  ];
}
