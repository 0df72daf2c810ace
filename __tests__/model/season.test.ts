import {getNearestSeason} from '../../src/model/calendar/season';
import {computeCalendar} from '../../src/model/hijriCalendar';

describe('getNearestSeason', () => {
  it.each([
    ['before Ramadan', '2027-01-07', 'ramadan'],
    ['during Ramadan', '2027-02-20', 'ramadan'],
    ['after Ramadan', '2027-04-01', 'hajj'],
    ['on the last day of Hajj', '2027-05-19', 'hajj'],
    ['after Hajj', '2027-05-20', 'ramadan'],
  ])('%s, on %s, returns %s', (_description, isoDate, expectedSeason) => {
    expect(getNearestSeason(computeCalendar(new Date(isoDate)))).toBe(
      expectedSeason,
    );
  });
});
