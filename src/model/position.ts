import type {Coordinates} from '@gate-finder/common/gates';

export interface Position extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}
