import {FOUND_ITEM_LIFETIME_DAYS} from '@gate-finder/common/api';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

/** Adds 24-hour days, whatever the time zone of the process. */
export function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * MS_PER_DAY);
}

/** A found item created at or before the returned time has expired. */
export function getExpiryCutoff(now: Date): Date {
  return addDays(now, -FOUND_ITEM_LIFETIME_DAYS);
}
