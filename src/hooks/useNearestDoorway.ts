import {getMosqueDoorways, type Doorway} from '@gate-finder/common/gates';
import {findMosqueAt, findNearestDoorway} from '../model/geometry';
import {useStablePosition} from './useStablePosition';

/** Null without a usable position at one of the mosques. */
export function useNearestDoorway(): Doorway | null {
  const {position} = useStablePosition();
  const mosqueId = position && findMosqueAt(position);
  return (
    position &&
    mosqueId &&
    findNearestDoorway(getMosqueDoorways(mosqueId), position)
  );
}
