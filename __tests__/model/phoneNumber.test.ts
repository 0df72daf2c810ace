import fc from 'fast-check';
import {formatContactText} from '../../src/i18n/formatLostCard';
import {findPhoneNumbers} from '../../src/model/phoneNumber';

describe('findPhoneNumbers', () => {
  it.each([
    ['Ahmed 050 123 4567', '+966501234567'],
    ['Ahmed0501234567', '+966501234567'],
    ['أبو أحمد ٠٥٠١٢٣٤٥٦٧', '+966501234567'],
    ['966501234567+', '+966501234567'],
    ['+966 (0)50 123 4567', '+966501234567'],
    ['\u202a+966\u00a050\u00a0123\u20114567\u202c', '+966501234567'],
    ['Bus 12, 050.123.4567', '+966501234567'],
    ['Office 012 571 8000', '+966125718000'],
    ['عمران ۰۰۹۲ ۳۰۰ ۱۲۳۴۵۶۷', '+923001234567'],
    ['+92 300 1234567 - 12', '+923001234567'],
    ['+92 300 1234567 (12)', '+923001234567'],
    ['Kloter 7 +62 812-3456-7890', '+6281234567890'],
    ['+62 0812 3456 7890', '+6281234567890'],
    ['Mehmet + 90 (532) 123 45 67', '+905321234567'],
    ['+44 (0)7700 900123', '+447700900123'],
  ])('reads %j as %s', (text, expectedNumber) => {
    expect(findPhoneNumbers(text)).toEqual([expectedNumber]);
  });

  it.each([
    ['a name', 'Ahmed'],
    ['a room number', 'Room 1204'],
    ['a Turkish number with no country code', '0532 123 45 67'],
    ['an Indonesian number with no country code', '0812 3456 7890'],
    ['a Saudi number with a missing digit', '+966 50 123 456'],
    ['a Saudi number joined to a bus number', 'Bus 12 0501234567'],
    ['a Pakistani number joined to a bus number', '+92 300 1234567 12'],
  ])('finds nothing in %s', (_description, text) => {
    expect(findPhoneNumbers(text)).toEqual([]);
  });

  it('returns each distinct number once', () => {
    expect(
      findPhoneNumbers('0501234567 / +966501234567 / +905321234567'),
    ).toEqual(['+966501234567', '+905321234567']);
  });

  it('gives the same number for any digit script and separators', () => {
    const digitStyle = fc.tuple(
      fc.constantFrom(0x30, 0x660, 0x6f0),
      fc.constantFrom('', ' ', '  ', '-', '.'),
    );
    fc.assert(
      fc.property(
        fc.array(digitStyle, {minLength: 10, maxLength: 10}),
        styles => {
          const text = styles
            .map(
              ([zeroCode, separator], index) =>
                String.fromCharCode(zeroCode + Number('0559876543'[index])) +
                separator,
            )
            .join('');
          expect(findPhoneNumbers(`Ahmed ${text}`)).toEqual(['+966559876543']);
        },
      ),
      {seed: 1448},
    );
  });
});

describe('formatContactText', () => {
  it('isolates a spaced number as one left-to-right run', () => {
    expect(formatContactText('أحمد +966 50 123 4567')).toContain(
      '\u2066+966 50 123 4567\u2069',
    );
  });
});
