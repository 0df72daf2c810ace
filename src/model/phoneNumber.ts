import {toWesternDigits} from '@gate-finder/common/text';

/** The direction marks that a copied number carries, and an optional trunk prefix. */
const IGNORED_TEXT = /\p{Cf}|\(0\)/gu;
/** Groups of digits. A spaced dash or a final "(12)" is not part of the run. */
const DIGIT_RUN =
  /(?:\+ ?)?\d(?:(?:[ .\u2010-\u2015-]|\) ?| ?\((?=\d+\) ?\d))?\d)*/g;
const SAUDI_NUMBER_WITHOUT_PLUS = /^(?:9660?|0)([15]\d{8})$/;
const INTERNATIONAL_NUMBER = /^(?:\+|00)([1-9]\d{9,14})$/;

/** National numbers by country code, for the countries of the app's languages. */
const NATIONAL_NUMBERS = {
  '966': /^[15]\d{8}$/,
  '92': /^\d{9,10}$/,
  '91': /^\d{10}$/,
  '90': /^\d{10}$/,
  '62': /^\d{8,12}$/,
  '44': /^\d{9,10}$/,
  '20': /^\d{8,10}$/,
};

function parsePhoneNumber(digitRun: string): string | null {
  const digits = digitRun
    .replace(/[^\d+]/g, '')
    .replace(SAUDI_NUMBER_WITHOUT_PLUS, '+966$1')
    .match(INTERNATIONAL_NUMBER)?.[1];
  if (digits === undefined) {
    return null;
  }
  for (const [countryCode, pattern] of Object.entries(NATIONAL_NUMBERS)) {
    if (digits.startsWith(countryCode)) {
      const nationalNumber = digits.slice(countryCode.length).replace(/^0/, '');
      return pattern.test(nationalNumber)
        ? `+${countryCode}${nationalNumber}`
        : null;
    }
  }
  return `+${digits}`;
}

/**
 * Returns the phone numbers in `text` in E.164 form. A foreign number with no
 * country code is omitted: dialled in Saudi Arabia, it would reach someone else.
 */
export function findPhoneNumbers(text: string): string[] {
  const digitRuns = toWesternDigits(text.normalize('NFKC'))
    .replace(IGNORED_TEXT, '')
    .replace(/\s+/g, ' ')
    .match(DIGIT_RUN);
  return [...new Set(digitRuns?.flatMap(run => parsePhoneNumber(run) ?? []))];
}
