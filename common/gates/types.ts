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
  /** People walk outside a `building` ring and inside a `fence` ring. */
  kind: 'building' | 'fence';
  perimeterM: number;
  /** Dial angle of `perimeterPosM` 0, chosen so that north is about up. */
  dialOffsetDeg: number;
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

export interface GateDataset {
  version: string;
  license: string;
  mosques: Mosque[];
  rings: Ring[];
  /** Grouped by ring, in `ringIndex` order. */
  doorways: Doorway[];
  /** Ids from earlier versions, each mapped to the id that replaces it. */
  doorwayAliases: Record<string, string>;
}

/** Metres east (`x`) and north (`y`) of a mosque's centre. */
export interface Point {
  x: number;
  y: number;
}

export interface RingShape<Outline> {
  /** The line that people walk along the ring, past its recesses. */
  path: Outline;
  /** The wall or fence, moved back a few metres so that it hides no link. */
  obstacle: Outline;
}

export interface RoutingData {
  datasetVersion: string;
  license: string;
  /** By ring id. */
  shapes: Record<string, RingShape<Point[]>>;
  /** Straight walks across open ground, as [from, to] indexes of `doorways`. */
  links: number[][];
  /**
   * By target doorway id, then the start's ring id and `ringIndex`: the index in
   * `links` of the route's first link. Null or absent if the route has none.
   */
  firstLinkIndexes: Record<string, Partial<Record<RingId, (number | null)[]>>>;
}

export interface Link {
  from: Doorway;
  to: Doorway;
}
