import {useEffect, useReducer} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Returns the current time, and re-renders every `intervalMs` while visible. */
export function useNowMs(intervalMs: number): number {
  const {clock} = useServices();
  const isVisible = useIsScreenVisible();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);

  return clock.getNowMs();
}
