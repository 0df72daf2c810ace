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

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
