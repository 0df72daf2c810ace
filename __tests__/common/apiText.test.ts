import fc from 'fast-check';
import {descriptionSchema, noteSchema} from '@gate-finder/common/api';

function getErrorCodes(schema, text) {
  return schema.safeParse(text).error?.issues.map(issue => issue.message) ?? [];
}

describe('noteSchema', () => {
  it.each([
    '',
    'gate 79, rack 12',
    'باب ٧٩، رف ١٢',
    'gates 81, 82, 83, 84',
    'gates 301-302-303',
    'found 07/01/2027',
    'found 2027-01-07 14:30',
    'gate 79, 7.1.27, 14.30',
    'between 14:30-15:45',
    'وجد ١٤٤٨/٠٧/٢٩',
    'size 42.Left with the guard',
    'wallet.ID card inside',
    'Rp 1.000.000',
    'Dompet berisi Rp 10.000.000',
    'gates 84, 83, 82, 81',
    'pintu 339/338/337',
    'الأبواب ٩٠، ٨٩، ٨٨، ٨٧',
    '500, 200, 100, 50 riyal notes',
    'فيها ٥٠٠ + ١٠٠ + ٥٠ ريال',
    'حقيبة حج ١٤٤٨ - ٢٠٢٧',
    'Umre 2026/2027 yazılı çanta',
    '۱۵۔۰۵۔۲۰۲۷ کو ملا',
    '١٥\\٠٥\\٢٠٢٧',
    '15 / 05 / 2027',
    '07-01-2027 14:30',
    'çanta.sağ tarafta',
    'kapıda.meşin cüzdan',
    'Black wallet.Info desk has it',
    'passport.UK cover',
    'dompet.KTP/SIM ada',
    'found@gate79.Left with the guard',
    'first line\nsecond line',
  ])('accepts %j', note => {
    expect(getErrorCodes(noteSchema, note)).toEqual([]);
  });

  it.each([
    'call 0551234567',
    '+966 55 123 4567',
    '(0532) 123-45-67',
    '06.12.34.56.78',
    '055,123,4567',
    '٠٥٥١٢٣٤٥٦٧',
    '۰۳۰۰ ۱۲۳۴۵۶۷',
    '০১৭১২৩৪৫৬৭৮',
    '０５５１２３４５６７',
    '055\u200b123\u200b4567',
    '07/01/2027 0551234567',
    '٠٥٥ـ١٢٣ـ٤٥٦٧',
    '0532 12 11 2012',
    '+62 21 55 2034 11',
    '0532 123 12.34',
    '55 123 345',
    '055, 123, 4567',
  ])('rejects the phone number in %j', note => {
    expect(getErrorCodes(noteSchema, note)).toEqual([
      'textContainsPhoneNumber',
    ]);
  });

  it('rejects a mobile number in any digit system and spacing', () => {
    const digit = fc.integer({min: 0, max: 9});
    fc.assert(
      fc.property(
        fc.array(digit, {minLength: 8, maxLength: 8}),
        fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xff10),
        fc.constantFrom('', ' ', '  ', '-', ' - ', '.', '/', '_', '\n'),
        (digits, zeroCodePoint, separator) => {
          const note = [0, 5, ...digits]
            .map(value => String.fromCodePoint(zeroCodePoint + value))
            .join(separator);
          expect(getErrorCodes(noteSchema, note)).toEqual([
            'textContainsPhoneNumber',
          ]);
        },
      ),
      {seed: 1},
    );
  });

  it.each([
    'https://example.test/a',
    'see WWW.example.test',
    'Example.COM',
    'wa.me/abc',
    'name@example.test',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
    'example\u200b.com',
    'EXAMPLE.NET',
    'Wa.Me/abc',
    'contoh.id',
    'مثال.com',
    'example۔com',
  ])('rejects the link in %j', note => {
    expect(getErrorCodes(noteSchema, note)).toEqual(['textContainsLink']);
  });

  it.each(['a\u0000b', 'a\u001bb', 'a\ud83db'])(
    'rejects the invalid character in %j',
    note => {
      expect(getErrorCodes(noteSchema, note)).toEqual([
        'textContainsInvalidCharacter',
      ]);
    },
  );

  it.each(['👟', '❤️', '👍🏽', '🇸🇦', '👨‍👩‍👧‍👦', 'بَّ'])(
    'accepts 140 of %s',
    character => {
      expect(getErrorCodes(noteSchema, character.repeat(140))).toEqual([]);
    },
  );

  it('rejects one letter with thousands of marks', () => {
    expect(getErrorCodes(noteSchema, `a${'\u0301'.repeat(3000)}`)).toEqual([
      'textTooLong',
    ]);
  });

  it('rejects 141 characters', () => {
    expect(getErrorCodes(noteSchema, 'a'.repeat(141))).toEqual(['textTooLong']);
  });

  it('trims surrounding whitespace', () => {
    expect(noteSchema.parse('  rack 12\n')).toBe('rack 12');
  });
});

describe('descriptionSchema', () => {
  it('accepts a long number, since only its owner reads it', () => {
    expect(getErrorCodes(descriptionSchema, 'IMEI 490154203237518')).toEqual(
      [],
    );
  });

  it('accepts 200 characters', () => {
    expect(getErrorCodes(descriptionSchema, 'ب'.repeat(200))).toEqual([]);
  });

  it('rejects 201 characters', () => {
    expect(getErrorCodes(descriptionSchema, 'ب'.repeat(201))).toEqual([
      'textTooLong',
    ]);
  });
});
