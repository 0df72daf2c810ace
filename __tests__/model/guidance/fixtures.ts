import {
  getDoorway,
  getMosque,
  toCoordinates,
  toPoint,
} from '@gate-finder/common/gates';
import {computeGuidance, type GuidanceInput} from '../../../src/model/guidance';
import type {Position} from '../../../src/model/position';

export const NOW_MS = Date.UTC(2027, 0, 1);
export const MINUTE_MS = 60 * 1000;

export const KAABA_FIX = {
  lat: 21.422517,
  lng: 39.826182,
  accuracyM: 8,
  timestampMs: NOW_MS,
};

/** A fix at the doorway, or offset from it by `eastM` and `northM`. */
export function createFix(
  doorwayId: string,
  {eastM = 0, northM = 0, accuracyM = 8, timestampMs = NOW_MS} = {},
) {
  const doorway = getDoorway(doorwayId);
  const mosque = getMosque(doorway.mosqueId);
  const {x, y} = toPoint(mosque, doorway);
  return {
    ...toCoordinates(mosque, {x: x + eastM, y: y + northM}),
    accuracyM,
    timestampMs,
  };
}

export function createManualPosition(doorwayId: string, ageMs = 0) {
  return {doorway: getDoorway(doorwayId), timestampMs: NOW_MS - ageMs};
}

export function computeGuidanceTo(
  targetId: string,
  position: Position | null,
  overrides: Partial<GuidanceInput> = {},
) {
  return computeGuidance({
    targetDoorway: getDoorway(targetId),
    position,
    nowMs: NOW_MS,
    ...overrides,
  });
}
