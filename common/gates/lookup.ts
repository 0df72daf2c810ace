import {wrapValue} from './coordinates';
import datasetJson from './dataset.json';
import type {
  Doorway,
  GateDataset,
  Mosque,
  MosqueId,
  Ring,
  RingId,
} from './types';

const dataset = datasetJson as GateDataset;

export const DATASET_VERSION = dataset.version;
export const MOSQUES: readonly Mosque[] = dataset.mosques;
export const RINGS: readonly Ring[] = dataset.rings;
export const DOORWAYS: readonly Doorway[] = dataset.doorways;

const mosquesById = new Map(MOSQUES.map(mosque => [mosque.id, mosque]));
const ringsById = new Map(RINGS.map(ring => [ring.id, ring]));
const doorwaysById = new Map(DOORWAYS.map(doorway => [doorway.id, doorway]));
const doorwayAliases = new Map(Object.entries(dataset.doorwayAliases));
const doorwaysByRingId = new Map(
  RINGS.map(({id}) => [id, DOORWAYS.filter(({ringId}) => ringId === id)]),
);
const doorwaysByMosqueId = new Map(
  MOSQUES.map(({id}) => [
    id,
    DOORWAYS.filter(({mosqueId}) => mosqueId === id).sort(
      (a, b) => a.gateNumbers[0] - b.gateNumbers[0],
    ),
  ]),
);

function requireFound<T>(value: T | undefined, idName: string, id: string): T {
  if (value === undefined) {
    throw new Error(`not in the gate dataset: ${idName}=${id}`);
  }
  return value;
}

export function getMosque(id: MosqueId): Mosque {
  return requireFound(mosquesById.get(id), 'mosqueId', id);
}

export function getRing(id: RingId): Ring {
  return requireFound(ringsById.get(id), 'ringId', id);
}

/** Also resolves ids from earlier versions, so the result's id may differ. */
export function findDoorway(id: string): Doorway | undefined {
  return doorwaysById.get(doorwayAliases.get(id) ?? id);
}

export function getDoorway(id: string): Doorway {
  return requireFound(findDoorway(id), 'doorwayId', id);
}

/** Sorted by lowest gate number. */
export function getMosqueDoorways(mosqueId: MosqueId): readonly Doorway[] {
  return requireFound(doorwaysByMosqueId.get(mosqueId), 'mosqueId', mosqueId);
}

/** Sorted by `ringIndex`. */
export function getRingDoorways(ringId: RingId): readonly Doorway[] {
  return requireFound(doorwaysByRingId.get(ringId), 'ringId', ringId);
}

export function findDoorwayByGateNumber(
  mosqueId: MosqueId,
  gateNumber: number,
): Doorway | undefined {
  return getMosqueDoorways(mosqueId).find(doorway =>
    doorway.gateNumbers.includes(gateNumber),
  );
}

/** The doorway `indexOffset` steps clockwise (negative: counter-clockwise). */
export function getDoorwayAtOffset(
  doorway: Doorway,
  indexOffset: number,
): Doorway {
  const doorways = getRingDoorways(doorway.ringId);
  return doorways[wrapValue(doorway.ringIndex + indexOffset, doorways.length)];
}

/** The counter-clockwise and the clockwise neighbour on the doorway's ring. */
export function getAdjacentDoorways(doorway: Doorway): [Doorway, Doorway] {
  return [getDoorwayAtOffset(doorway, -1), getDoorwayAtOffset(doorway, 1)];
}
