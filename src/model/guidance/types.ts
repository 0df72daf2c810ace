import type {Doorway, MosqueId} from '@gate-finder/common/gates';
import type {StraightLine} from '../geometry';
import type {Position} from '../position';
import type {Leg} from '../routing/legs';
import type {ManualPosition} from './manualPosition';

export interface GuidanceInput {
  targetDoorway: Doorway;
  position: Position | null;
  nowMs: number;
  /** Overrides `position` for 30 minutes. */
  manualPosition?: ManualPosition | null;
  /** False when the saved gate is only tied to `targetDoorway`. Default true. */
  isTargetMapped?: boolean;
}

export type PositionSource =
  | {kind: 'gps'; accuracyM: number; isApproximate: boolean}
  | {kind: 'manual'; doorway: Doorway; ageMs: number};

export type Instruction =
  /** "When you finish, keep moving with the crowd and edge outward" */
  | {kind: 'leaveTawaf'}
  /** "Your gate is close. Look for 79" */
  | {kind: 'lookForSign'}
  /** "From Gate 5, 120 m south of you" */
  | ({kind: 'goToStart'; doorway: Doorway} & StraightLine)
  /** "Walk 120 m north to Gate 332" */
  | ({kind: 'walkStraight'; doorway: Doorway} & StraightLine)
  /** "Walk with the mosque on your right" */
  | {kind: 'followRing'; mosqueSide: 'right' | 'left'};

interface Located {
  source: PositionSource;
  /** From the user to the target doorway. */
  targetLine: StraightLine;
}

interface AtTargetMosque extends Located {
  currentDoorway: Doorway;
}

export interface EnRouteDetails {
  instruction: Instruction;
  /** By GPS, an open-ground leg that has begun is measured from the fix. */
  leg: Leg;
  /** Empty when `leg` ends at the target. */
  laterLegs: Leg[];
  /** The sum of `leg` and `laterLegs`. */
  totalDistanceM: number;
  /** The route passes between Madinah's doors 35 and 37, which may be closed. */
  isThroughMadinahGap: boolean;
}

export type Guidance = {
  /** Within 100 m of the Kaaba, with a target in Makkah. */
  isNearKaaba: boolean;
} & (
  | {state: 'positionUnknown'}
  | ({state: 'outsideMosque'} & Located)
  | ({state: 'otherMosque'; currentMosqueId: MosqueId} & Located)
  | ({state: 'arrived'} & AtTargetMosque)
  /** "Gate 50 is not on our map. Follow the signs from 45" */
  | ({state: 'followSigns'} & AtTargetMosque)
  | ({state: 'approaching'; instruction: Instruction} & AtTargetMosque)
  | ({state: 'enRoute'} & AtTargetMosque & EnRouteDetails)
);

/** For example, `GuidanceOf<'enRoute'>`. */
export type GuidanceOf<State extends Guidance['state']> = Extract<
  Guidance,
  {state: State}
>;
