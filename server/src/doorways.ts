import {
  findDoorway,
  getAdjacentDoorways,
  type MosqueId,
} from '@gate-finder/common/gates';
import {ApiError} from './http/ApiError';

/** Returns the doorway's current id, since an older app may send an alias. */
export function resolveDoorwayId(
  doorwayId: string,
  mosqueId: MosqueId | undefined,
): string {
  const doorway = findDoorway(doorwayId);
  if (!doorway || (mosqueId && doorway.mosqueId !== mosqueId)) {
    throw new ApiError(
      'doorwayNotInMosque',
      `doorwayId=${doorwayId} is not a doorway of mosqueId=${mosqueId ?? 'any'}`,
    );
  }
  return doorway.id;
}

/** Returns the ids of the doorway and of its two neighbours on the ring. */
export function getNearbyDoorwayIds(doorwayId: string | null): string[] {
  const doorway = doorwayId === null ? undefined : findDoorway(doorwayId);
  if (!doorway) {
    return [];
  }
  return [doorway, ...getAdjacentDoorways(doorway)].map(({id}) => id);
}
