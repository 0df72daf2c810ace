import {toWesternDigits} from '../text';

const MIN_PHONE_NUMBER_DIGITS = 8;
const MAX_GATE_NUMBER = 400;

/** Zero-width and direction marks, and the marks that make a digit an emoji. */
const INVISIBLE_CHARACTERS = /\p{Cf}|\ufe0f|\u20e3/gu;

const LINK_PATTERNS = [
  /[a-z]:\/\//,
  /\bwww\./,
  /[a-z0-9]\.[a-z]{2,3}\/[a-z0-9+@]/,
  /[a-z0-9]@[a-z0-9-]+\.[a-z]{2}/,
  /[a-z0-9]\.(com|net|org|info|biz|gov|edu|app|dev|xyz|link|site|online|shop|ai|cc|co|io|ly|me|tv|ae|eg|pk|ru|sa|tr|uk)\b/,
];

const DATE_AND_TIME_FORMATS = [
  /\d{1,2}[-/. ]\d{1,2}[-/. ](14|20)\d\d/,
  /(14|20)\d\d[-/.]\d{1,2}[-/.]\d{1,2}/,
  /[0-3]?\d[-/.][01]?\d[-/.]\d\d/,
  /[0-2]?\d[:.][0-5]\d(-[0-2]?\d[:.][0-5]\d)?/,
];
/** A date or time that is not part of a longer number such as 06.12.34.56.78. */
const DATE_OR_TIME = new RegExp(
  `(?<!\\d[-/.:]?)(${DATE_AND_TIME_FORMATS.map(format => format.source).join('|')})(?![-/.]?\\d)`,
  'g',
);

function normalizeText(text: string): string {
  return toWesternDigits(text.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .toLowerCase();
}

/** True for ascending gate numbers, as in "gates 81, 82, 83, 84". */
function isGateNumberList(digitGroups: string[]): boolean {
  return digitGroups.every(
    (group, index) =>
      !group.startsWith('0') &&
      Number(group) <= MAX_GATE_NUMBER &&
      Number(group) > Number(digitGroups[index - 1] ?? 0),
  );
}

export function hasLink(text: string): boolean {
  const normalizedText = normalizeText(text);
  return LINK_PATTERNS.some(pattern => pattern.test(normalizedText));
}

/**
 * True when 8 or more digits of any script follow each other with no letter
 * between them, unless they form a date, a time or a list of gate numbers.
 */
export function hasPhoneNumber(text: string): boolean {
  return normalizeText(text)
    .replace(DATE_OR_TIME, ' ')
    .split(/\p{L}+/u)
    .map(segment => segment.match(/\p{Nd}+/gu) ?? [])
    .some(
      digitGroups =>
        digitGroups.join('').length >= MIN_PHONE_NUMBER_DIGITS &&
        !isGateNumberList(digitGroups),
    );
}
