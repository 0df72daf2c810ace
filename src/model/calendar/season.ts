import type {AvailableCalendar} from '../hijriCalendar';

/** Returns the season that is under way, or else the one that starts sooner. */
export function getNearestSeason({
  currentRamadanDay,
  currentHajjDay,
  nextRamadan,
  nextHajjDay,
}: AvailableCalendar): 'ramadan' | 'hajj' {
  if (currentRamadanDay !== null) {
    return 'ramadan';
  }
  if (currentHajjDay !== null || !nextRamadan || !nextHajjDay) {
    return 'hajj';
  }
  return nextRamadan.countdown.days < nextHajjDay.countdown.days
    ? 'ramadan'
    : 'hajj';
}
