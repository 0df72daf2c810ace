/**
 * Writes the Gregorian date of each Umm al-Qura month's first day, as Intl
 * gives it. The app reads this table because Hermes's Intl is unreliable for
 * this calendar.
 */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {millisecondsInDay} from 'date-fns/constants';

const FIRST_YEAR = 1440;
const LAST_YEAR = 1500;
/** Any day before 1 Muharram of FIRST_YEAR. */
const SCAN_START_MS = Date.UTC(2018, 0, 1);
const OUTPUT_PATH = path.join(__dirname, '../src/model/hijriMonthStarts.json');

const hijriFormat = new Intl.DateTimeFormat('en-US', {
  calendar: 'islamic-umalqura',
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

function getHijriPart(timeMs: number, type: 'year' | 'day'): number {
  const parts = hijriFormat.formatToParts(timeMs);
  return Number(parts.find(part => part.type === type)?.value);
}

/** The last entry is the first day after LAST_YEAR, which ends the range. */
function listMonthStarts(): string[] {
  const monthStarts: string[] = [];
  let timeMs = SCAN_START_MS;
  let year = getHijriPart(timeMs, 'year');
  while (year <= LAST_YEAR) {
    timeMs += millisecondsInDay;
    year = getHijriPart(timeMs, 'year');
    if (year >= FIRST_YEAR && getHijriPart(timeMs, 'day') === 1) {
      monthStarts.push(new Date(timeMs).toISOString().slice(0, 10));
    }
  }
  return monthStarts;
}

const monthStarts = listMonthStarts();
const expectedCount = (LAST_YEAR - FIRST_YEAR + 1) * 12 + 1;
if (monthStarts.length !== expectedCount) {
  throw new Error(
    `Month start count mismatch: expected=${expectedCount}, actual=${monthStarts.length}`,
  );
}
const table = {firstYear: FIRST_YEAR, lastYear: LAST_YEAR, monthStarts};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote ${monthStarts.length} month starts to ${OUTPUT_PATH}`);
