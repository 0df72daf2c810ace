import {computeDistanceM} from '../../common/gates/coordinates';
import type {Doorway, GateDataset} from '../../common/gates/types';

export type ShippedIds = Pick<GateDataset, 'doorways' | 'doorwayAliases'>;

/** The doorway that now has the lowest gate number of `previous`, else the nearest. */
function findSuccessor(previous: Doorway, doorways: Doorway[]): Doorway {
  const candidates = doorways
    .filter(doorway => doorway.mosqueId === previous.mosqueId)
    .sort(
      (a, b) => computeDistanceM(previous, a) - computeDistanceM(previous, b),
    );
  return (
    candidates.find(doorway =>
      doorway.gateNumbers.includes(previous.gateNumbers[0]),
    ) ?? candidates[0]
  );
}

/** Maps each shipped id that `doorways` lacks to the id that replaces it. */
export function buildDoorwayAliases(
  shipped: ShippedIds,
  doorways: Doorway[],
): Record<string, string> {
  const successorIds = Object.fromEntries(
    shipped.doorways.map(previous => [
      previous.id,
      findSuccessor(previous, doorways).id,
    ]),
  );
  for (const [alias, previousId] of Object.entries(shipped.doorwayAliases)) {
    successorIds[alias] = successorIds[previousId];
  }
  for (const doorway of doorways) {
    delete successorIds[doorway.id];
  }
  return successorIds;
}
