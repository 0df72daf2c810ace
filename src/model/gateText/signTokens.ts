import {getNameIndex, hasSimilarKey} from './nameIndex';
import {splitWords, toSpellingKey} from './normalizeText';
import {NEUTRAL_WORDS, NON_GATE_WORDS, VENUE_WORDS} from './signVocabulary';
import {GATE_WORDS, STOP_WORDS} from './vocabulary';

export type TokenKind =
  | 'number'
  | 'gateWord'
  | 'nameWord'
  | 'neutralWord'
  | 'venueWord'
  | 'nonGateWord'
  | 'unknownWord'
  /** What a Latin recogniser makes of Arabic script. */
  | 'noise';

export interface SignToken {
  kind: TokenKind;
  /** The digits of a number, or the spelling key of a word. */
  key: string;
}

const SEPARATOR_PATTERN = /[\s,،&#()\-–—]+/;
const NUMBER_LOOKALIKE_PATTERN = /^[\dOoIl]{1,3}$/;

/** Splits a recognised line, in Western digits, into classified tokens. */
export function tokenizeSignLine(text: string): SignToken[] {
  const tokens: SignToken[] = [];
  for (const chunk of splitChunks(text)) {
    const isAfterGateWord = tokens[tokens.length - 1]?.kind === 'gateWord';
    const number = parseNumber(chunk, isAfterGateWord);
    if (number === null) {
      tokens.push(...tokenizeWords(chunk));
    } else {
      tokens.push({kind: 'number', key: String(number)});
    }
  }
  return tokens;
}

function splitChunks(text: string): string[] {
  return (
    text
      // "No.79" and "79. Kapı", but not "12:30" or "3.50".
      .replace(/([a-z])[.:]|[.:](?!\S)/gi, '$1 ')
      // "GATE79", "79GATE" and "FAHDGATE".
      .replace(/(gates?|bab|no)(?=[OIl]*\d)/gi, '$1 ')
      .replace(/(\d|[a-z]{4})(?=gate\b)/gi, '$1 ')
      .split(SEPARATOR_PATTERN)
  );
}

/** Reads O as 0, and I or l as 1. "IO" is a number only after a gate word. */
function parseNumber(chunk: string, isAfterGateWord: boolean): number | null {
  const isNumber =
    NUMBER_LOOKALIKE_PATTERN.test(chunk) &&
    (isAfterGateWord || /\d/.test(chunk));
  if (!isNumber) {
    return null;
  }
  const number = Number(chunk.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'));
  return number > 0 ? number : null;
}

function tokenizeWords(chunk: string): SignToken[] {
  const repairedChunk = repairLetters(chunk);
  return splitWords(repairedChunk)
    .filter(word => !STOP_WORDS.has(word))
    .map(word => {
      const key = toSpellingKey(word);
      const fallbackKind = isLegible(repairedChunk) ? 'unknownWord' : 'noise';
      return {kind: classifyKnownWord(word, key) ?? fallbackKind, key};
    });
}

/** Reads 0 as O and 1 as I, and l as I in a word of capitals ("KlNG"). */
function repairLetters(chunk: string): string {
  const letters = chunk.replace(/0/g, 'O').replace(/1/g, 'I');
  return /^[A-Zl]{3,}$/.test(letters) ? letters.replace(/l/g, 'I') : letters;
}

function classifyKnownWord(word: string, key: string): TokenKind | null {
  if (GATE_WORDS.has(word)) {
    return 'gateWord';
  }
  if (VENUE_WORDS.has(word)) {
    return 'venueWord';
  }
  if (NON_GATE_WORDS.has(word)) {
    return 'nonGateWord';
  }
  if (NEUTRAL_WORDS.has(word)) {
    return 'neutralWord';
  }
  return getNameIndex().some(entry => hasSimilarKey(entry, key))
    ? 'nameWord'
    : null;
}

/** Distinguishes a printed word from noise by its case and its vowels. */
function isLegible(chunk: string): boolean {
  const isArabic = /[ء-ي]{2}/.test(chunk);
  const hasWordCase = /^(?:[A-Z]{4,}|[A-Z][a-z]{3,})$/.test(chunk);
  return (
    isArabic ||
    (hasWordCase && /[aeou]/i.test(chunk) && !/[jl][li]$/i.test(chunk))
  );
}
