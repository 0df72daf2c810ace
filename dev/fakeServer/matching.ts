import type {FoundItem, LostItem} from '@gate-finder/common/api';
import {getAdjacentDoorways, getDoorway} from '@gate-finder/common/gates';
import type {ItemRow, ServerState} from './serverState';

function isMatch(found: ItemRow<FoundItem>, lost: ItemRow<LostItem>): boolean {
  return (
    found.ownerId !== lost.ownerId &&
    !found.isDeleted &&
    !lost.isDeleted &&
    found.item.status === 'waiting' &&
    lost.item.status === 'open' &&
    found.item.mosqueId === lost.item.mosqueId &&
    found.item.category === lost.item.category &&
    found.item.colour === lost.item.colour &&
    Date.parse(found.item.createdAt) > Date.parse(lost.item.lostAt)
  );
}

function computeScore(found: FoundItem, lost: LostItem): number {
  const doorway = getDoorway(found.doorwayId);
  const nearbyDoorways = [doorway, ...getAdjacentDoorways(doorway)];
  return nearbyDoorways.some(({id}) => id === lost.doorwayId) ? 1 : 0.8;
}

/** Makes `state.alerts` equal to the current matches. */
export function syncAlerts(state: ServerState, now: string): void {
  state.alerts = state.foundRows.flatMap(found =>
    state.lostRows
      .filter(lost => isMatch(found, lost))
      .map(lost => ({
        id: crypto.randomUUID(),
        foundItemId: found.item.id,
        lostItemId: lost.item.id,
        seen: false,
        createdAt: now,
        ...state.alerts.find(
          ({foundItemId, lostItemId}) =>
            foundItemId === found.item.id && lostItemId === lost.item.id,
        ),
        score: computeScore(found.item, lost.item),
      })),
  );
}
