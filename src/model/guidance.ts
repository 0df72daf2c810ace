export * from './guidance/arrivalPulse';
export * from './guidance/computeGuidance';
export * from './guidance/kaabaCompass';
export * from './guidance/manualPosition';
export * from './guidance/stabiliser';
export * from './guidance/types';
export type {Leg} from './routing/legs';
