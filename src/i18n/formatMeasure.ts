import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import type {TFunction} from 'i18next';

/** Every walk within one mosque is shorter than this, so it reads in metres. */
const KILOMETRE_THRESHOLD_M = 3000;

export function formatDistance(t: TFunction, distanceM: number): string {
  return distanceM < KILOMETRE_THRESHOLD_M
    ? t('common.metres', {value: Math.round(distanceM)})
    : t('common.kilometres', {value: Math.round(distanceM / 1000)});
}

/** Returns "just now", "12 min ago", "3 hours ago" or "2 days ago". */
export function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  if (elapsedMs < millisecondsInMinute) {
    return t('common.justNow');
  }
  if (elapsedMs < millisecondsInHour) {
    return t('common.minutesAgo', {
      count: Math.floor(elapsedMs / millisecondsInMinute),
    });
  }
  if (elapsedMs < millisecondsInDay) {
    return t('common.hoursAgo', {
      count: Math.floor(elapsedMs / millisecondsInHour),
    });
  }
  return t('common.daysAgo', {
    count: Math.floor(elapsedMs / millisecondsInDay),
  });
}
