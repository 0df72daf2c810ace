import {useEffect, useRef} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {computeArrivalPulse, type Guidance} from '../model/guidance';
import {useIsScreenVisible} from './useIsScreenVisible';

export function useArrivalPulse(guidance: Guidance): void {
  const {haptics} = useServices();
  const isVisible = useIsScreenVisible();
  const hasPulsed = useRef(false);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const pulse = computeArrivalPulse(hasPulsed.current, guidance);
    hasPulsed.current = pulse.hasPulsed;
    if (pulse.shouldPulse) {
      haptics.triggerSuccess();
    }
  }, [guidance, haptics, isVisible]);
}
