import {addHours} from 'date-fns/addHours';
import {differenceInHours} from 'date-fns/differenceInHours';
import {isValid} from 'date-fns/isValid';

/** Saudi Arabia has no daylight saving time. */
const MAKKAH_UTC_OFFSET_HOURS = 3;
// Days are counted in hours: date-fns's day functions use the phone's time zone.
const HOURS_PER_DAY = 24;

/** A Gregorian date as YYYY-MM-DD, which sorts chronologically as text. */
export type IsoDate = string;

export interface GregorianDate {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
}

/** Returns Makkah's date at `instant`, or null when `instant` is invalid. */
export function getMakkahIsoDate(instant: Date): IsoDate | null {
  const shiftedInstant = addHours(instant, MAKKAH_UTC_OFFSET_HOURS);
  return isValid(shiftedInstant) ? getUtcIsoDate(shiftedInstant) : null;
}

/** Returns the instant at which `isoDate` begins in Makkah. */
export function getMakkahMidnight(isoDate: IsoDate): Date {
  return addHours(getUtcMidnight(isoDate), -MAKKAH_UTC_OFFSET_HOURS);
}

export function parseGregorianDate(isoDate: IsoDate): GregorianDate {
  const utcMidnight = getUtcMidnight(isoDate);
  return {
    year: utcMidnight.getUTCFullYear(),
    month: utcMidnight.getUTCMonth() + 1,
    day: utcMidnight.getUTCDate(),
    weekday: utcMidnight.getUTCDay(),
  };
}

export function addDaysToIsoDate(isoDate: IsoDate, dayCount: number): IsoDate {
  return getUtcIsoDate(
    addHours(getUtcMidnight(isoDate), dayCount * HOURS_PER_DAY),
  );
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  const hourCount = differenceInHours(
    getUtcMidnight(end),
    getUtcMidnight(start),
  );
  return hourCount / HOURS_PER_DAY;
}

function getUtcIsoDate(instant: Date): IsoDate {
  return instant.toISOString().slice(0, 10);
}

function getUtcMidnight(isoDate: IsoDate): Date {
  return new Date(`${isoDate}T00:00:00Z`);
}
