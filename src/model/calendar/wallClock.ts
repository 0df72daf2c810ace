import {minutesInHour} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {
  getMakkahIsoDate,
  getMakkahMidnight,
  parseGregorianDate,
  type GregorianDate,
} from './makkahTime';

/** The date and time of an instant in one time zone. */
export interface WallClockTime extends GregorianDate {
  hour: number;
  minute: number;
}

export function getPhoneTime(instant: Date): WallClockTime {
  return {
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    weekday: instant.getDay(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
  };
}

/** Returns Makkah's time at `instant`, or null when the phone shows the same time. */
export function getDifferingMakkahTime(instant: Date): WallClockTime | null {
  const isoDate = getMakkahIsoDate(instant);
  if (isoDate === null) {
    return null;
  }
  const minuteOfDay = differenceInMinutes(instant, getMakkahMidnight(isoDate));
  const hour = Math.floor(minuteOfDay / minutesInHour);
  const minute = minuteOfDay % minutesInHour;
  return hour === instant.getHours() && minute === instant.getMinutes()
    ? null
    : {...parseGregorianDate(isoDate), hour, minute};
}
