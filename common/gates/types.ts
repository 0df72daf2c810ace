export const MOSQUE_IDS = ['makkah', 'madinah'] as const;
export type MosqueId = (typeof MOSQUE_IDS)[number];

export type RingId =
  'makkah-main' | 'makkah-expansion' | 'madinah-building' | 'madinah-courtyard';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Mosque {
  id: MosqueId;
  nameKey: string;
  centreLat: number;
  centreLng: number;
}

export interface Ring {
  id: RingId;
  mosqueId: MosqueId;
  perimeterM: number;
}

export interface Doorway extends Coordinates {
  id: string;
  mosqueId: MosqueId;
  ringId: RingId;
  /** Ascending. */
  gateNumbers: number[];
  nameAr: string;
  nameEn: string;
  /** False when `nameAr` and `nameEn` only repeat the number ("Gate 84"). */
  hasProperName: boolean;
  isMainGate: boolean;
  /** False means unknown, not inaccessible. */
  isWheelchairAccessible: boolean;
  /** False means unknown. */
  isWomenEntrance: boolean;
  /** Rises clockwise, seen from above. */
  ringIndex: number;
  /** Rises clockwise, seen from above. */
  perimeterPosM: number;
}
