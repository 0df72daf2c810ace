import type {Mosque, MosqueId, Ring} from '../../common/gates/types';

export interface RingDefinition extends Pick<Ring, 'id' | 'kind'> {
  /** Any one way of the outline; the others are found by their end points. */
  outlineWayId: number;
  minGateNumber: number;
  maxGateNumber: number;
}

export interface MosqueDefinition {
  mosque: Mosque;
  doorwayIdPrefix: string;
  mainGateNumbers: number[];
  rings: RingDefinition[];
}

export const MOSQUE_DEFINITIONS: Record<MosqueId, MosqueDefinition> = {
  makkah: {
    // The centre is the Kaaba.
    mosque: {
      id: 'makkah',
      nameKey: 'gates.mosque.makkah',
      centreLat: 21.422517,
      centreLng: 39.826182,
    },
    doorwayIdPrefix: 'mk',
    mainGateNumbers: [1, 45, 62, 79, 100],
    rings: [
      {
        id: 'makkah-main',
        kind: 'building',
        outlineWayId: 670894690,
        minGateNumber: 1,
        maxGateNumber: 99,
      },
      {
        id: 'makkah-expansion',
        kind: 'building',
        outlineWayId: 910620812,
        minGateNumber: 100,
        maxGateNumber: 299,
      },
    ],
  },
  madinah: {
    // The centre is the building's centroid.
    mosque: {
      id: 'madinah',
      nameKey: 'gates.mosque.madinah',
      centreLat: 24.468792,
      centreLng: 39.61116,
    },
    doorwayIdPrefix: 'md',
    mainGateNumbers: [],
    rings: [
      {
        id: 'madinah-building',
        kind: 'building',
        outlineWayId: 461699097,
        minGateNumber: 1,
        maxGateNumber: 99,
      },
      {
        id: 'madinah-courtyard',
        kind: 'fence',
        outlineWayId: 623592432,
        minGateNumber: 300,
        maxGateNumber: 399,
      },
    ],
  },
};
