import type {TFunction} from 'i18next';
import {
  getDifferingMakkahTime,
  getPhoneTime,
  type WallClockTime,
} from '../model/calendar/wallClock';
import type {Countdown, GregorianDate, HijriDate} from '../model/hijriCalendar';

// Names come from the locales: Hermes's Intl varies by phone in digits and calendar.
const MONTH_KEYS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;
const HIJRI_MONTH_KEYS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhuAlQadah',
  'dhuAlHijjah',
] as const;
const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export const COUNTDOWN_UNITS = ['days', 'hours', 'minutes'] as const;

/** Returns "29 Rajab 1448". */
export function formatHijriDate(
  t: TFunction,
  {year, month, day}: HijriDate,
): string {
  return `${day} ${t(`calendar.hijriMonths.${HIJRI_MONTH_KEYS[month - 1]}`)} ${year}`;
}

/** Returns "7 January 2027". */
export function formatGregorianDate(
  t: TFunction,
  {year, month, day}: GregorianDate,
): string {
  return `${day} ${t(`calendar.months.${MONTH_KEYS[month - 1]}`)} ${year}`;
}

/** Returns "Thursday 7 January 2027". */
export function formatFullDate(t: TFunction, date: GregorianDate): string {
  return t('calendar.fullDate', {
    weekday: t(`calendar.weekdays.${WEEKDAY_KEYS[date.weekday]}`),
    date: formatGregorianDate(t, date),
  });
}

function formatWallClockTime(
  t: TFunction,
  {hour, minute}: WallClockTime,
): string {
  return t(hour < 12 ? 'calendar.timeBeforeNoon' : 'calendar.timeAfterNoon', {
    hour12: hour % 12 || 12,
    hour24: formatTwoDigits(hour),
    minute: formatTwoDigits(minute),
  });
}

function formatWallClockDateTime(t: TFunction, time: WallClockTime): string {
  return [formatGregorianDate(t, time), formatWallClockTime(t, time)].join(
    t('common.listSeparator'),
  );
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "7 January 2027, 2:30 PM", in the phone's time zone. */
export function formatDateTime(t: TFunction, instant: Date): string {
  return formatWallClockDateTime(t, getPhoneTime(instant));
}

/**
 * Returns "In Makkah and Madinah: 10:30 AM", with the date when that differs
 * too, or undefined when the phone is on Makkah time.
 */
export function formatMakkahTimeNote(
  t: TFunction,
  instant: Date,
): string | undefined {
  const makkahTime = getDifferingMakkahTime(instant);
  if (makkahTime === null) {
    return undefined;
  }
  return t('calendar.makkahTimeNote', {
    time:
      makkahTime.day === instant.getDate()
        ? formatWallClockTime(t, makkahTime)
        : formatWallClockDateTime(t, makkahTime),
  });
}

/** Returns "31 days, 9 hours, 20 minutes left", without the units that are zero. */
export function formatCountdown(t: TFunction, countdown: Countdown): string {
  const duration = COUNTDOWN_UNITS.filter(unit => countdown[unit] > 0)
    .map(unit => t(`calendar.duration.${unit}`, {count: countdown[unit]}))
    .join(t('common.listSeparator'));
  return t('calendar.remaining', {duration});
}
