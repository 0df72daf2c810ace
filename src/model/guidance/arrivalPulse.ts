import type {Guidance} from './types';

const RESET_DISTANCE_M = 80;

export interface ArrivalPulse {
  /** True if this guidance should trigger the haptic pulse. */
  shouldPulse: boolean;
  /** Pass to the next call; start each target with false. */
  hasPulsed: boolean;
}

/** One pulse on arrival, and no other until the user has been 80 m away. */
export function computeArrivalPulse(
  hasPulsed: boolean,
  guidance: Guidance,
): ArrivalPulse {
  if (guidance.state === 'arrived') {
    return {shouldPulse: !hasPulsed, hasPulsed: true};
  }
  const hasLeft =
    guidance.state !== 'positionUnknown' &&
    guidance.targetLine.distanceM >= RESET_DISTANCE_M;
  return {shouldPulse: false, hasPulsed: hasPulsed && !hasLeft};
}
