import {toWesternDigits} from '@gate-finder/common/text';

type Replacement = [pattern: RegExp, replacement: string];

const CHARACTER_REPLACEMENTS: Replacement[] = [
  // Latin and Arabic diacritics. After NFKD they include a letter's hamza.
  [/[\u0300-\u036f\u064b-\u065f\u0670]/g, ''],
  // Bidi marks and zero-width characters.
  [/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, ''],
  // Tatweel, standalone hamza, and the apostrophes that transliterate hamza.
  [/[\u0640\u0621'`‘’ʾʿ]/g, ''],
  [/[،؛؟۔]/g, ' '],
  [/ı/g, 'i'],
  [/ٱ/g, 'ا'],
  [/[ىیے]/g, 'ي'],
  [/[ةۃہھە]/g, 'ه'],
  [/ک/g, 'ك'],
];

const WORD_BOUNDARY_REPLACEMENTS: Replacement[] = [
  // "babussalam", "babulfath"
  [/\bbab(?:[eu](?=[fnrs]))?/g, 'bab '],
  // "kingfahd", "abubakar", "fahdgate"
  [/\b(king|abu|ebu|bani)(?=[a-z]{2})/g, '$1 '],
  [/\Bgate\b/g, ' gate'],
  [/(^|\s)(باب|ابو(?=[بذ]))/g, '$1$2 '],
  // "Abdul Aziz", "Abdel-Aziz" and "Abd al-Aziz" are one word.
  [/\babd[\s-]*[aeou][li](?:[\s-]+(?=[alm]))?/g, 'abdul'],
  [/عبد\s+(?=ا)/g, 'عبد'],
];

/** Letters that transliterations of one Arabic name interchange. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  [/ee|y/g, 'i'],
  [/e/g, 'a'],
  [/o/g, 'u'],
  [/q/g, 'k'],
  [/v/g, 'w'],
  [/c/g, 'j'],
  [/(.)\1+/g, '$1'],
];

/** A run of digits, of Latin letters, or of another script's letters. */
const WORD_PATTERN = /\d+|[a-z]+|[\u0370-\u1fff\u3040-\ud7ff]+/g;

/** The article in "alfath", "assalam" and "الفتح", but not the "al" of "Ali". */
const ATTACHED_ARTICLE_PATTERN =
  /^(?:[aeu]l(?![iy]$)|[aeu]([nrs])(?=\1)|ال)(?=.)/;

/**
 * Splits `text` into numbers in Western digits and lowercase words without
 * diacritics, letter variants or an attached article.
 */
export function splitWords(text: string): string[] {
  const lowercaseText = toWesternDigits(text).normalize('NFKD').toLowerCase();
  const plainText = applyReplacements(lowercaseText, CHARACTER_REPLACEMENTS);
  const spacedText = applyReplacements(plainText, WORD_BOUNDARY_REPLACEMENTS);
  const words = spacedText.match(WORD_PATTERN) ?? [];
  return words.map(word => word.replace(ATTACHED_ARTICLE_PATTERN, ''));
}

/** Maps the spellings of a word to one key: "selam" and "salaam" to "salam". */
export function toSpellingKey(word: string): string {
  return applyReplacements(word, SPELLING_REPLACEMENTS);
}

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
