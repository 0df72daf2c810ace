/**
 * Prints the calendar at each ISO instant in argv. It runs as a child process
 * because setting TZ inside a Jest test does not change the time zone.
 */
import {computeCalendar} from '../../src/model/hijriCalendar';

const instants = process.argv.slice(2).map(isoTime => new Date(isoTime));
process.stdout.write(
  JSON.stringify({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    calendars: instants.map(computeCalendar),
  }),
);
