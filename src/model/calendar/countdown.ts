import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

export interface Countdown {
  days: number;
  hours: number;
  minutes: number;
}

/**
 * Returns the elapsed time from `now` to a later `target`. Minutes round up,
 * so the countdown never reads zero before `target`.
 */
export function computeCountdown(now: Date, target: Date): Countdown {
  const minuteCount = differenceInMinutes(target, now, {
    roundingMethod: 'ceil',
  });
  return {
    days: Math.floor(minuteCount / minutesInDay),
    hours: Math.floor((minuteCount % minutesInDay) / minutesInHour),
    minutes: minuteCount % minutesInHour,
  };
}
