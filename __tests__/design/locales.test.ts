import {createI18n} from '../../src/i18n/createI18n';
import {formatGateNumbers} from '../../src/i18n/formatGate';

function listStrings(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        listStrings(child, [...path, key]),
      );
}

function listLocaleStrings(language) {
  return listStrings(
    createI18n(language).getResourceBundle(language, 'translation'),
  );
}

/** A locale may spell out `count`, and chooses its own script and clock. */
const OPTIONAL_PLACEHOLDERS = ['count', 'nameAr', 'nameEn', 'hour12', 'hour24'];

function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  return [...new Set(names)]
    .filter(name => !OPTIONAL_PLACEHOLDERS.includes(name))
    .sort();
}

describe('locales', () => {
  const englishStrings = new Map(listLocaleStrings('en'));

  it.each(['ar', 'ur', 'id', 'tr'])(
    'uses the English placeholders in %s',
    language => {
      for (const [key, text] of listLocaleStrings(language)) {
        const englishText = englishStrings.get(
          key.replace(/_(zero|two|few|many)$/, '_other'),
        );
        expect([key, listPlaceholders(text)]).toEqual([
          key,
          listPlaceholders(englishText),
        ]);
      }
    },
  );

  it.each(['ar', 'ur'])('writes only Western digits in %s', language => {
    expect(
      listLocaleStrings(language).filter(([, text]) => /[٠-٩۰-۹]/.test(text)),
    ).toEqual([]);
  });

  it.each([
    [1, 'باب واحد'],
    [2, 'بابان'],
    [7, '7 أبواب'],
    [16, '16 بابًا'],
    [100, '100 باب'],
  ])('selects the Arabic plural for %d', (count, expectedText) => {
    expect(createI18n('ar').t('guidance.gatesAlong', {count})).toBe(
      expectedText,
    );
  });

  it('isolates a range of gate numbers left-to-right', () => {
    expect(formatGateNumbers([81, 82, 83])).toBe('\u206681–83\u2069');
  });

  it.each(['ar', 'ur'])('isolates a shoe rack number in %s', language => {
    expect(
      createI18n(language).t('gates.shoeRackValue', {shoeRack: '12-3'}),
    ).toContain('\u206812-3\u2069');
  });

  // Android takes a paragraph's direction from its first letter.
  it.each(['ar', 'ur'])(
    'starts no sentence with a Latin letter in %s',
    language => {
      expect(
        listLocaleStrings(language).filter(([, text]) =>
          /^[a-z].*\p{Script=Arabic}/iu.test(text),
        ),
      ).toEqual([]);
    },
  );
});
