import type {Haptics} from '../../src/types/device';

export interface FakeHaptics extends Haptics {
  getPulseCount(): number;
}

export function createFakeHaptics(): FakeHaptics {
  let pulseCount = 0;

  return {
    triggerSuccess() {
      pulseCount += 1;
    },
    getPulseCount: () => pulseCount,
  };
}
