import {execFileSync} from 'node:child_process';
import path from 'node:path';
import fc from 'fast-check';
import {computeCalendar, getHijriDate} from '../../src/model/hijriCalendar';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const RANGE_START = parseMakkahTime('2018-09-11T00:00');
const RANGE_END = parseMakkahTime('2077-11-17T00:00');

function parseMakkahTime(localTime: string) {
  return new Date(`${localTime}+03:00`);
}

function computeAvailableCalendar(now: Date) {
  const calendar = computeCalendar(now);
  if (calendar.state !== 'available') {
    throw new Error(`calendar unavailable: now=${now.toISOString()}`);
  }
  return calendar;
}

function computeCalendarAt(makkahTime: string) {
  return computeAvailableCalendar(parseMakkahTime(makkahTime));
}

describe('getHijriDate', () => {
  it('agrees with Intl on every day from 1440 to 1500 AH', () => {
    const format = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
      timeZone: 'Asia/Riyadh',
    });
    const mismatches = [];
    for (
      let timeMs = RANGE_START.getTime();
      timeMs < RANGE_END.getTime();
      timeMs += DAY_MS
    ) {
      const expected = Object.fromEntries(
        format
          .formatToParts(timeMs)
          .map(part => [part.type, Number(part.value)]),
      );
      const actual = getHijriDate(new Date(timeMs));
      if (
        actual?.year !== expected.year ||
        actual.month !== expected.month ||
        actual.day !== expected.day
      ) {
        mismatches.push({timeMs, expected, actual});
      }
    }
    expect(mismatches).toEqual([]);
  });

  it('changes the day at midnight in Makkah', () => {
    expect(getHijriDate(new Date('2027-02-07T20:59:59.999Z'))).toEqual({
      year: 1448,
      month: 8,
      day: 30,
    });
    expect(getHijriDate(new Date('2027-02-07T21:00:00Z'))).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
  });

  it('starts on 1 Muharram 1440', () => {
    expect(getHijriDate(RANGE_START)).toEqual({year: 1440, month: 1, day: 1});
  });

  it('ends on the last day of 1500', () => {
    expect(getHijriDate(new Date(RANGE_END.getTime() - 1))).toEqual({
      year: 1500,
      month: 12,
      day: 30,
    });
  });
});

describe.each([
  ['just before the range', new Date(RANGE_START.getTime() - 1)],
  ['just after the range', RANGE_END],
  ['at the Unix epoch', new Date(0)],
  ['in a five-digit year', new Date('+020270-01-01T00:00:00Z')],
  ['at the maximum date', new Date(8.64e15)],
  ['at the minimum date', new Date(-8.64e15)],
  ['that is invalid', new Date(NaN)],
])('a clock %s', (_description, now) => {
  it('has no Hijri date', () => {
    expect(getHijriDate(now)).toBeNull();
  });

  it('is reported as out of range', () => {
    expect(computeCalendar(now)).toEqual({state: 'clockOutOfRange'});
  });
});

describe('computeCalendar', () => {
  it("returns Makkah's dates while UTC is still on the previous day", () => {
    expect(computeCalendarAt('2027-01-07T01:00')).toMatchObject({
      hijriDate: {year: 1448, month: 7, day: 29},
      gregorianDate: {year: 2027, month: 1, day: 7, weekday: 4},
    });
  });

  it('counts down to 1 Ramadan', () => {
    expect(computeCalendarAt('2027-01-07T14:40').nextRamadan).toEqual({
      hijriDate: {year: 1448, month: 9, day: 1},
      gregorianDate: {year: 2027, month: 2, day: 8, weekday: 1},
      countdown: {days: 31, hours: 9, minutes: 20},
    });
  });

  it('counts down to each of 8 to 13 Dhu al-Hijjah', () => {
    const {hajjDays} = computeCalendarAt('2027-01-07T14:40');
    expect(hajjDays).toMatchObject(
      [0, 1, 2, 3, 4, 5].map(offset => ({
        day: 8 + offset,
        next: {
          gregorianDate: {year: 2027, month: 5, day: 14 + offset},
          countdown: {days: 126 + offset, hours: 9, minutes: 20},
        },
      })),
    );
  });

  it('marks only the 13th as optional', () => {
    const {hajjDays} = computeCalendarAt('2027-01-07T14:40');
    expect(hajjDays.filter(entry => entry.isOptional)).toMatchObject([
      {day: 13},
    ]);
  });

  it('shows one minute in the last second of a countdown', () => {
    expect(
      computeCalendarAt('2027-02-07T23:59:59').nextRamadan?.countdown,
    ).toEqual({days: 0, hours: 0, minutes: 1});
  });

  it.each([
    ['2027-02-07', null],
    ['2027-02-08', 1],
    ['2027-03-08', 29],
    ['2027-03-09', null],
  ])('on %s gives the day of Ramadan as %s', (date, expectedDay) => {
    expect(computeCalendarAt(`${date}T12:00`).currentRamadanDay).toBe(
      expectedDay,
    );
  });

  it.each([
    ['2027-02-15', null],
    ['2027-05-13', null],
    ['2027-05-14', 8],
    ['2027-05-19', 13],
    ['2027-05-20', null],
  ])('on %s gives the day of Hajj as %s', (date, expectedDay) => {
    expect(computeCalendarAt(`${date}T12:00`).currentHajjDay).toBe(expectedDay);
  });

  it("counts down to next year's Ramadan once Ramadan begins", () => {
    expect(
      computeCalendarAt('2027-02-08T00:00').nextRamadan?.hijriDate.year,
    ).toBe(1449);
  });

  it('moves only the Hajj days that have begun to next year', () => {
    const {hajjDays} = computeCalendarAt('2027-05-15T12:00');
    expect(hajjDays.map(entry => entry.next?.hijriDate.year)).toEqual([
      1449, 1449, 1448, 1448, 1448, 1448,
    ]);
  });

  it.each([
    ['2027-01-07', {year: 1448, month: 12, day: 8}],
    ['2027-05-15', {year: 1448, month: 12, day: 10}],
    ['2027-05-19', {year: 1449, month: 12, day: 8}],
  ])('on %s gives the soonest Hajj day as %j', (date, expectedDate) => {
    expect(computeCalendarAt(`${date}T12:00`).nextHajjDay?.hijriDate).toEqual(
      expectedDate,
    );
  });

  it('keeps the Hajj countdown after the last Ramadan of the range', () => {
    expect(computeCalendarAt('2077-10-01T12:00')).toMatchObject({
      nextRamadan: null,
      nextHajjDay: {hijriDate: {year: 1500, month: 12, day: 8}},
    });
  });

  it('keeps the date after the last Hajj of the range', () => {
    expect(computeCalendarAt('2077-11-16T12:00')).toMatchObject({
      hijriDate: {year: 1500, month: 12, day: 30},
      nextHajjDay: null,
    });
  });

  it('ends every countdown in the first minute of its day', () => {
    const instants = fc.date({
      min: RANGE_START,
      max: new Date('2076-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, now => {
        const {nextRamadan, hajjDays} = computeAvailableCalendar(now);
        for (const occurrence of [
          nextRamadan,
          ...hajjDays.map(entry => entry.next),
        ]) {
          const {days, hours, minutes} = occurrence!.countdown;
          const endMs =
            now.getTime() + days * DAY_MS + (hours * 60 + minutes) * MINUTE_MS;
          expect(Math.min(days, hours, minutes)).toBeGreaterThanOrEqual(0);
          expect(getHijriDate(new Date(endMs))).toEqual(occurrence!.hijriDate);
          expect(getHijriDate(new Date(endMs - MINUTE_MS))).not.toEqual(
            occurrence!.hijriDate,
          );
        }
      }),
      {seed: 1448},
    );
  });

  it.each([
    'UTC',
    'Asia/Jakarta',
    'Asia/Karachi',
    'Europe/Istanbul',
    'America/Los_Angeles',
  ])('returns the same results with TZ=%s', timeZone => {
    const isoTimes = [
      // Either side of midnight in Makkah.
      '2027-02-07T20:59:00Z',
      '2027-02-07T21:00:00Z',
      // Either side of both daylight saving changes in Los Angeles.
      '2027-03-14T09:59:00Z',
      '2027-03-14T10:00:00Z',
      '2027-03-20T00:00:00Z',
      '2027-11-07T08:59:00Z',
      '2027-11-07T09:00:00Z',
      '2027-11-20T00:00:00Z',
      // Before a Dhu al-Hijjah whose first 13 days include such a change.
      '2032-03-01T00:00:00Z',
    ];
    const output = execFileSync(
      process.execPath,
      [
        '--import',
        'tsx',
        path.join(__dirname, 'printCalendars.ts'),
        ...isoTimes,
      ],
      {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
    );
    expect(JSON.parse(output)).toEqual({
      timeZone,
      calendars: isoTimes.map(isoTime => computeCalendar(new Date(isoTime))),
    });
  });
});
