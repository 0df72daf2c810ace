import type {MosqueId} from '@gate-finder/common/gates';
import {usePositionTracker} from '../contexts/PositionContext';
import {useMosqueSelection} from './useMosqueSelection';

/** The mosque of the latest fix, or else of the saved gate. Starts no location watch. */
export function useDefaultMosqueId(): MosqueId {
  const {position} = usePositionTracker().getValue();
  const [mosqueId] = useMosqueSelection(position);
  return mosqueId;
}
