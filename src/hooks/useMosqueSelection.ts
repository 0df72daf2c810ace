import {
  getDoorway,
  type Coordinates,
  type MosqueId,
} from '@gate-finder/common/gates';
import {useState} from 'react';
import {findMosqueAt} from '../model/geometry';
import {useActiveGate} from './useSavedGates';

/** Until the user chooses, selects the mosque at `position`, then the saved gate's. */
export function useMosqueSelection(
  position: Coordinates | null,
): [MosqueId, (mosqueId: MosqueId) => void] {
  const activeGate = useActiveGate();
  const [chosenMosqueId, setChosenMosqueId] = useState<MosqueId | null>(null);

  const nearbyMosqueId = position && findMosqueAt(position);
  const savedMosqueId = activeGate && getDoorway(activeGate.doorwayId).mosqueId;
  return [
    chosenMosqueId ?? nearbyMosqueId ?? savedMosqueId ?? 'makkah',
    setChosenMosqueId,
  ];
}
