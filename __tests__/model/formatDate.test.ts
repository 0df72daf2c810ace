import {createI18n} from '../../src/i18n/createI18n';
import {formatCountdown, formatDateTime} from '../../src/i18n/formatDate';

describe('formatDateTime', () => {
  it.each([
    ['ar', '7 يناير 2027، 2:05\u00a0م'],
    ['en', '7 January 2027, 2:05\u00a0PM'],
    ['ur', '7 جنوری 2027، 2:05\u00a0PM'],
    ['id', '7 Januari 2027, 14.05'],
    ['tr', '7 Ocak 2027, 14:05'],
  ] as const)(
    'uses Western digits and the clock of %s',
    (language, expectedText) => {
      expect(
        formatDateTime(createI18n(language).t, new Date(2027, 0, 7, 14, 5)),
      ).toBe(expectedText);
    },
  );

  it.each([
    [0, '12:00\u00a0AM'],
    [12, '12:00\u00a0PM'],
  ])('writes hour %d as %s', (hour, expectedText) => {
    expect(
      formatDateTime(createI18n('en').t, new Date(2027, 0, 7, hour)),
    ).toContain(expectedText);
  });
});

describe('formatCountdown', () => {
  it('omits a unit that is zero', () => {
    expect(
      formatCountdown(createI18n('en').t, {days: 1, hours: 0, minutes: 5}),
    ).toBe('1 day, 5 minutes left');
  });

  it('selects the Arabic plural of each unit', () => {
    expect(
      formatCountdown(createI18n('ar').t, {days: 31, hours: 2, minutes: 9}),
    ).toBe('المتبقي: 31 يومًا، ساعتان، 9 دقائق');
  });
});
