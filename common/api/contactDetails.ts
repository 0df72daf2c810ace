import {toWesternDigits} from '../text';

const MIN_PHONE_NUMBER_DIGITS = 8;
const MAX_GATE_NUMBER = 400;
const MAX_GATE_NUMBER_STEP = 10;

/** Zero-width and direction marks, the marks that make a digit an emoji, and tatweel. */
const IGNORED_CHARACTERS = /\p{Cf}|\ufe0f|\u20e3|\u0640/gu;

const CERTAIN_LINK_PATTERNS = [
  /[a-z]:\/\//i,
  /\bwww\./i,
  /\b(t|wa)\.me\//i,
  /[^\s.]\.(com|org|xyz)(?![a-z0-9çğıöşü])/i,
];

/** These also match two sentences with no space between: "wallet.Info desk". */
const AMBIGUOUS_LINK_PATTERNS = [
  /[a-z0-9]\.[a-z]{2,3}\/[a-z0-9+@]/i,
  /[a-z0-9]@[a-z][a-z0-9-]*\.[a-z]{2}/i,
  /[^\s.]\.(net|info|biz|gov|edu|app|dev|link|site|online|shop|store|club|ai|cc|co|io|ly|me|tv|ae|eg|id(?! card)|pk|ru|sa|tr|uk)(?![a-z0-9çğıöşü])/i,
];

/** A full stop before a capital letter, except inside text in all capitals. */
const SENTENCE_BOUNDARY = /\.(?=[A-Z][a-z])|(?<![A-Z])\.(?=[A-Z])/g;

const DAY_OR_MONTH = '(0?[1-9]|[12]\\d|3[01])';
/** Hijri or Gregorian. */
const YEAR = '(14|20)\\d\\d';
const TIME = '[0-2]?\\d[:.][0-5]\\d';
const DATE_SEPARATOR = '( ?[-/.\\\\] ?| )';
const ROUND_AMOUNT = '[1-9]\\d{0,2}([.,]\\d{3})?[.,]000';

const NON_PHONE_NUMBER_FORMATS = [
  [DAY_OR_MONTH, DAY_OR_MONTH, YEAR].join(DATE_SEPARATOR),
  [YEAR, DAY_OR_MONTH, DAY_OR_MONTH].join(DATE_SEPARATOR),
  [DAY_OR_MONTH, DAY_OR_MONTH, '\\d\\d'].join('[-/.]'),
  `${YEAR} ?[-/] ?${YEAR}`,
  `${TIME}(-${TIME})?`,
  ROUND_AMOUNT,
];
/** One of those formats, when not part of a longer number such as 06.12.34.56.78. */
const NON_PHONE_NUMBER = new RegExp(
  `(?<!\\d[-/.:]?)(${NON_PHONE_NUMBER_FORMATS.join('|')})(?![-/.]?\\d)`,
  'g',
);

/** A country or network code, such as +966 or 0532, and at least 7 more digits. */
const PREFIXED_PHONE_NUMBER = /(?<!\d\D?)(\+\d\d|0[1-9]\d)([ ().-]{0,3}\d){7}/;

function normalizeText(text: string): string {
  return toWesternDigits(text.normalize('NFKC'))
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[۔。]/g, '.')
    .replace(/[،٬]/g, ',');
}

/** True for "500, 200, 100" and for neighbouring gates, as in "339/338/337". */
function isNumberList(segment: string, digitGroups: string[]): boolean {
  if (digitGroups.some(group => !/^[1-9]\d{0,3}$/.test(group))) {
    return false;
  }
  const separatorCount = segment.match(/\d(, | \+ )(?=\d)/g)?.length;
  const numbers = digitGroups.map(Number);
  return (
    separatorCount === numbers.length - 1 ||
    numbers.every(
      (value, index) =>
        value <= MAX_GATE_NUMBER &&
        Math.abs(value - (numbers[index - 1] ?? value)) <= MAX_GATE_NUMBER_STEP,
    )
  );
}

/** `segment` is a run of text with no letter. */
function isLongNumber(segment: string): boolean {
  const digitGroups = segment.match(/\p{Nd}+/gu) ?? [];
  return (
    digitGroups.join('').length >= MIN_PHONE_NUMBER_DIGITS &&
    !isNumberList(segment, digitGroups)
  );
}

export function hasLink(text: string): boolean {
  const normalizedText = normalizeText(text);
  const spacedText = normalizedText.replace(SENTENCE_BOUNDARY, '. ');
  return (
    CERTAIN_LINK_PATTERNS.some(pattern => pattern.test(normalizedText)) ||
    AMBIGUOUS_LINK_PATTERNS.some(pattern => pattern.test(spacedText))
  );
}

/**
 * True when 8 or more digits of any script follow each other with no letter
 * between them, unless they form a date, a time, a round amount or a list.
 */
export function hasPhoneNumber(text: string): boolean {
  const normalizedText = normalizeText(text);
  return (
    PREFIXED_PHONE_NUMBER.test(normalizedText) ||
    normalizedText
      .replace(NON_PHONE_NUMBER, ' ')
      .split(/\p{L}+/u)
      .some(isLongNumber)
  );
}
