import table from '../hijriMonthStarts.json';
import {addDaysToIsoDate, countDaysBetween, type IsoDate} from './makkahTime';

const MONTHS_PER_YEAR = 12;

export const FIRST_HIJRI_YEAR = table.firstYear;
export const LAST_HIJRI_YEAR = table.lastYear;

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

/** Returns null when `isoDate` is outside the table. */
export function convertToHijriDate(isoDate: IsoDate): HijriDate | null {
  const nextMonthIndex = table.monthStarts.findIndex(start => start > isoDate);
  if (nextMonthIndex <= 0) {
    return null;
  }
  const monthIndex = nextMonthIndex - 1;
  return {
    year: FIRST_HIJRI_YEAR + Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: countDaysBetween(table.monthStarts[monthIndex], isoDate) + 1,
  };
}

/** Returns null when `year` is outside the table. */
export function convertToIsoDate({
  year,
  month,
  day,
}: HijriDate): IsoDate | null {
  if (year < FIRST_HIJRI_YEAR || year > LAST_HIJRI_YEAR) {
    return null;
  }
  const monthIndex = (year - FIRST_HIJRI_YEAR) * MONTHS_PER_YEAR + month - 1;
  return addDaysToIsoDate(table.monthStarts[monthIndex], day - 1);
}
