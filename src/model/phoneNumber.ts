import {toWesternDigits} from '@gate-finder/common/text';

/** The direction marks that a number copied from the contacts app carries. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** A dash between spaces ends a run, as in "+92 300 1234567 - 12". */
const DIGIT_RUN = /(?:\+ ?)?\d(?:(?:[ ()]{0,3}|[.\u2010-\u2015-])\d)*/g;
const SAUDI_NUMBER = /^(?:(?:\+|00)?9660?|0)([15]\d{8})$/;
const FOREIGN_NUMBER = /^(?:\+|00)(?!966)([1-9]\d{9,13})$/;

function parsePhoneNumber(digitRun: string): string | null {
  const digits = digitRun.replace(/[^\d+]/g, '');
  const saudiMatch = SAUDI_NUMBER.exec(digits);
  if (saudiMatch) {
    return `+966${saudiMatch[1]}`;
  }
  const foreignMatch = FOREIGN_NUMBER.exec(digits);
  return foreignMatch && `+${foreignMatch[1]}`;
}

/**
 * Returns the phone numbers in `text` in E.164 form. A foreign number with no
 * country code is omitted: dialled in Saudi Arabia, it would reach someone else.
 */
export function findPhoneNumbers(text: string): string[] {
  const digitRuns = toWesternDigits(text.normalize('NFKC'))
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .match(DIGIT_RUN);
  return [...new Set(digitRuns?.flatMap(run => parsePhoneNumber(run) ?? []))];
}
