import {countGraphemes} from 'unicode-segmenter/grapheme';

const ARABIC_INDIC_ZERO = 0x0660;
const URDU_ZERO = 0x06f0;

/** Replaces Arabic-Indic (٧٩) and Urdu (۷۹) digits with Western digits (79). */
export function toWesternDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => {
    const codePoint = digit.charCodeAt(0);
    const zero = codePoint >= URDU_ZERO ? URDU_ZERO : ARABIC_INDIC_ZERO;
    return String(codePoint - zero);
  });
}

/** The longest emoji has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/**
 * Counts characters as a reader sees them: an emoji, or a letter with its marks,
 * is one. Marks can be stacked without limit, so the text's size also counts.
 */
export function countCharacters(text: string): number {
  return Math.max(
    countGraphemes(text),
    Math.ceil(text.length / MAX_CODE_UNITS_PER_CHARACTER),
  );
}
