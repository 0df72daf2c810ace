import {computeCountdown, type Countdown} from './calendar/countdown';
import {
  convertToHijriDate,
  convertToIsoDate,
  type HijriDate,
} from './calendar/hijriTable';
import {
  getMakkahIsoDate,
  getMakkahMidnight,
  parseGregorianDate,
  type GregorianDate,
} from './calendar/makkahTime';

export {FIRST_HIJRI_YEAR, LAST_HIJRI_YEAR} from './calendar/hijriTable';
export type {Countdown, GregorianDate, HijriDate};

const RAMADAN = 9;
const DHU_AL_HIJJAH = 12;
const HAJJ_DAYS = [8, 9, 10, 11, 12, 13] as const;
const OPTIONAL_HAJJ_DAY = 13;

/** A day of Hajj, as its day of Dhu al-Hijjah. */
export type HajjDay = (typeof HAJJ_DAYS)[number];

/** A future day, with the countdown to its start at midnight in Makkah. */
export interface Occurrence {
  hijriDate: HijriDate;
  gregorianDate: GregorianDate;
  countdown: Countdown;
}

export interface HajjDayEntry {
  day: HajjDay;
  isOptional: boolean;
  /** Next year's once the day has begun. Null after LAST_HIJRI_YEAR. */
  next: Occurrence | null;
}

export interface AvailableCalendar {
  state: 'available';
  /** Today in Makkah. */
  hijriDate: HijriDate;
  /** Today in Makkah. */
  gregorianDate: GregorianDate;
  /** 1 to 30 during Ramadan, otherwise null. */
  currentRamadanDay: number | null;
  /** 8 to 13 during Hajj, otherwise null. */
  currentHajjDay: HajjDay | null;
  /** The next 1 Ramadan. Null when it falls after LAST_HIJRI_YEAR. */
  nextRamadan: Occurrence | null;
  /** The soonest of `hajjDays`: tomorrow during Hajj, otherwise the 8th. */
  nextHajjDay: Occurrence | null;
  /** Always six entries, 8 to 13 Dhu al-Hijjah in order. */
  hajjDays: HajjDayEntry[];
}

export type Calendar = AvailableCalendar | {state: 'clockOutOfRange'};

/**
 * Returns the Umm al-Qura date in Makkah at the instant `date`, or null when
 * `date` is invalid or outside FIRST_HIJRI_YEAR to LAST_HIJRI_YEAR.
 */
export function getHijriDate(date: Date): HijriDate | null {
  const isoDate = getMakkahIsoDate(date);
  return isoDate === null ? null : convertToHijriDate(isoDate);
}

/** Returns every value that the Calendar screen draws at the instant `now`. */
export function computeCalendar(now: Date): Calendar {
  const isoDate = getMakkahIsoDate(now);
  const today = getHijriDate(now);
  if (isoDate === null || today === null) {
    return {state: 'clockOutOfRange'};
  }

  const findNextOccurrence = (
    month: number,
    day: number,
  ): Occurrence | null => {
    const year = hasBegun(today, month, day) ? today.year + 1 : today.year;
    return createOccurrence({year, month, day}, now);
  };
  const soonestHajjDay =
    HAJJ_DAYS.find(day => !hasBegun(today, DHU_AL_HIJJAH, day)) ?? HAJJ_DAYS[0];

  return {
    state: 'available',
    hijriDate: today,
    gregorianDate: parseGregorianDate(isoDate),
    currentRamadanDay: today.month === RAMADAN ? today.day : null,
    currentHajjDay: findHajjDay(today),
    nextRamadan: findNextOccurrence(RAMADAN, 1),
    nextHajjDay: findNextOccurrence(DHU_AL_HIJJAH, soonestHajjDay),
    hajjDays: HAJJ_DAYS.map(day => ({
      day,
      isOptional: day === OPTIONAL_HAJJ_DAY,
      next: findNextOccurrence(DHU_AL_HIJJAH, day),
    })),
  };
}

/** True when `month` and `day` of the current year are today or earlier. */
function hasBegun(today: HijriDate, month: number, day: number): boolean {
  return today.month > month || (today.month === month && today.day >= day);
}

function findHajjDay({month, day}: HijriDate): HajjDay | null {
  if (month !== DHU_AL_HIJJAH) {
    return null;
  }
  return HAJJ_DAYS.find(hajjDay => hajjDay === day) ?? null;
}

function createOccurrence(hijriDate: HijriDate, now: Date): Occurrence | null {
  const isoDate = convertToIsoDate(hijriDate);
  if (isoDate === null) {
    return null;
  }
  return {
    hijriDate,
    gregorianDate: parseGregorianDate(isoDate),
    countdown: computeCountdown(now, getMakkahMidnight(isoDate)),
  };
}
