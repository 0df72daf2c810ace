import {getDoorway, type Doorway} from '@gate-finder/common/gates';

/**
 * The number on a sign, and the doorway that guidance leads to. A number that
 * the map lacks is tied to a mapped doorway near it.
 */
export interface Gate {
  doorwayId: string;
  gateNumber: number;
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
