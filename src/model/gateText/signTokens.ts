import {findEntriesByKey} from './nameIndex';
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

const SEPARATOR_PATTERN = /[\s\u200e\u200f,،&#"“”()[\]\-–—]+/;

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
  return tokens.map((token, index) =>
    isNameContinuation(token, tokens[index - 1])
      ? {...token, kind: 'nameWord'}
      : token,
  );
}

/** True for "Escalator" in "Al-Arqam Escalator Gate". */
function isNameContinuation(token: SignToken, previous?: SignToken): boolean {
  return (
    token.kind === 'nonGateWord' &&
    previous?.kind === 'nameWord' &&
    isNameKey(token.key)
  );
}

function splitChunks(text: string): string[] {
  return (
    text
      .replace(/\bW\.C\b/gi, 'WC')
      // "No.79" and "79. Kapı", but not "12:30" or "3.50".
      .replace(/([a-z])[.:]|[.:](?!\S)/gi, '$1 ')
      // "GATE79", "79GATE" and "FAHDGATE".
      .replace(/(gates?|bab|no)(?=[OIl]*\d)/gi, '$1 ')
      .replace(/(\d|[a-z]{4})(?=gate\b)/gi, '$1 ')
      .replace(/عبد\s+/g, 'عبد')
      .split(SEPARATOR_PATTERN)
  );
}

/**
 * Reads O as 0, and I or l as 1. A chunk with no digit ("IO") or with a leading
 * zero ("o1", a misread 91) is a number only after a gate word.
 */
function parseNumber(chunk: string, isAfterGateWord: boolean): number | null {
  const digits = chunk.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
  if (!/^\d{1,3}$/.test(digits) || Number(digits) === 0) {
    return null;
  }
  const isAmbiguous = !/\d/.test(chunk) || digits.startsWith('0');
  return isAmbiguous && !isAfterGateWord ? null : Number(digits);
}

function tokenizeWords(chunk: string): SignToken[] {
  const fallbackKind = isLegible(chunk) ? 'unknownWord' : 'noise';
  return splitWords(repairLetters(chunk))
    .filter(word => !STOP_WORDS.has(word))
    .map(word => {
      const key = toSpellingKey(word);
      return {kind: classifyKnownWord(word, key) ?? fallbackKind, key};
    });
}

/** Repairs "0MAR", "K1NG", "KlNG", "AI-FATH" and "CATE". */
function repairLetters(chunk: string): string {
  if (!/[a-z]/i.test(chunk)) {
    return chunk;
  }
  return chunk
    .replace(/0/g, 'O')
    .replace(/1/g, 'I')
    .replace(/^[A-Zl]{3,}$/, capitals => capitals.replace(/l/g, 'I'))
    .replace(/^AI$/, 'AL')
    .replace(/^[GC6]AT[EF3]$/i, 'GATE');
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
  return isNameKey(key) ? 'nameWord' : null;
}

function isNameKey(key: string): boolean {
  return findEntriesByKey(key).length > 0;
}

/**
 * Distinguishes a printed word from noise. Noise is short, starts in lowercase,
 * or ends in "ll" or "Jl", which is how "ال" is misread.
 */
function isLegible(chunk: string): boolean {
  const isArabicWord = /[ء-ي]{2}/.test(chunk);
  const isCapitalized = /^[A-Z]\D{3}/.test(chunk);
  return isArabicWord || (isCapitalized && !/(?:ll|j[il])$/i.test(chunk));
}
