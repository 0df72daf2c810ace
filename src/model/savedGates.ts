import {z} from 'zod';
import {
  knownDoorwayIdSchema,
  getMosqueId,
  resolveDoorwayId,
  type Gate,
} from './gate';

export const MAX_SAVED_GATE_COUNT = 10;

export const FLOORS = [
  'basement',
  'ground',
  'first',
  'second',
  'roof',
] as const;
export type Floor = (typeof FLOORS)[number];

export const savedGateSchema = z
  .object({
    id: z.string(),
    doorwayId: knownDoorwayIdSchema,
    gateNumber: z.int().positive(),
    savedAt: z.iso.datetime(),
    method: z.enum(['scan', 'pick', 'link']),
    active: z.boolean(),
    floor: z.enum(FLOORS).nullable(),
    shoeRack: z.string(),
    photoFileName: z.string().nullable(),
  })
  .transform(gate => ({...gate, doorwayId: resolveDoorwayId(gate)}));

export type SavedGate = z.infer<typeof savedGateSchema>;
export type SaveMethod = SavedGate['method'];
export type GateDetails = Pick<
  SavedGate,
  'floor' | 'shoeRack' | 'photoFileName'
>;

export function findActiveGate(savedGates: SavedGate[]): SavedGate | null {
  return savedGates.find(savedGate => savedGate.active) ?? null;
}

/** An unmapped gate is the same gate whichever doorway it is tied to. */
function findSameGate(
  savedGates: SavedGate[],
  gate: Gate,
): SavedGate | undefined {
  return savedGates.find(
    savedGate =>
      savedGate.gateNumber === gate.gateNumber &&
      getMosqueId(savedGate) === getMosqueId(gate),
  );
}

/**
 * Returns the saved gates of which one must be replaced before `gate` can be
 * saved. The list is empty when there is room, or `gate` is already saved.
 */
export function listReplacementCandidates(
  savedGates: SavedGate[],
  gate: Gate,
  isPro: boolean,
): SavedGate[] {
  if (findSameGate(savedGates, gate)) {
    return [];
  }
  if (isPro) {
    return savedGates.length < MAX_SAVED_GATE_COUNT ? [] : savedGates;
  }
  return savedGates.filter(savedGate => savedGate.active);
}

export function activateGate(
  savedGates: SavedGate[],
  savedGateId: string,
): SavedGate[] {
  if (!savedGates.some(({id}) => id === savedGateId)) {
    return savedGates;
  }
  return savedGates.map(savedGate => ({
    ...savedGate,
    active: savedGate.id === savedGateId,
  }));
}

/** Adds and activates `newGate`. A gate that is already saved keeps its id and details. */
export function addGate(
  savedGates: SavedGate[],
  newGate: SavedGate,
): SavedGate[] {
  const sameGate = findSameGate(savedGates, newGate);
  const firstGate = sameGate
    ? {...sameGate, doorwayId: newGate.doorwayId, savedAt: newGate.savedAt}
    : newGate;
  const otherGates = savedGates.filter(savedGate => savedGate !== sameGate);
  return activateGate([firstGate, ...otherGates], firstGate.id);
}

/** Removing the active gate activates the most recently saved of the rest. */
export function removeGate(
  savedGates: SavedGate[],
  savedGateId: string,
): SavedGate[] {
  const remainingGates = savedGates.filter(({id}) => id !== savedGateId);
  const nextActiveGate = findActiveGate(remainingGates) ?? remainingGates.at(0);
  return nextActiveGate ? activateGate(remainingGates, nextActiveGate.id) : [];
}

export function setGateDetails(
  savedGates: SavedGate[],
  savedGateId: string,
  details: Partial<GateDetails>,
): SavedGate[] {
  return savedGates.map(savedGate =>
    savedGate.id === savedGateId ? {...savedGate, ...details} : savedGate,
  );
}
