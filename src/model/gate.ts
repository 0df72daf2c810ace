import {
  findDoorway,
  findDoorwayByGateNumber,
  getDoorway,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {z} from 'zod';

export const knownDoorwayIdSchema = z
  .string()
  .refine(id => findDoorway(id) !== undefined);

/**
 * The number on a sign, and the doorway that guidance leads to. A number that
 * the map lacks is tied to a mapped doorway near it.
 */
export interface Gate {
  doorwayId: string;
  gateNumber: number;
}

export function getMosqueId({doorwayId}: Gate): MosqueId {
  return getDoorway(doorwayId).mosqueId;
}

/** A newer dataset may map a stored gate's number, or move it to another doorway. */
export function resolveDoorwayId(gate: Gate): string {
  const doorway =
    findDoorwayByGateNumber(getMosqueId(gate), gate.gateNumber) ??
    getDoorway(gate.doorwayId);
  return doorway.id;
}

export function isGateMapped({doorwayId, gateNumber}: Gate): boolean {
  return getDoorway(doorwayId).gateNumbers.includes(gateNumber);
}

/** Uses `preferredNumber` when `doorway` has it, otherwise its lowest number. */
export function createGate(
  doorway: Doorway,
  preferredNumber: number | null = null,
): Gate {
  return {
    doorwayId: doorway.id,
    gateNumber:
      doorway.gateNumbers.find(gateNumber => gateNumber === preferredNumber) ??
      doorway.gateNumbers[0],
  };
}
