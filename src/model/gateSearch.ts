import {
  findDoorwayByGateNumber,
  getMosqueDoorways,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {
  findEntriesByKey,
  getNameIndex,
  type NameEntry,
} from './gateText/nameIndex';
import {splitWords, toSpellingKey} from './gateText/normalizeText';
import {GATE_WORDS, STOP_WORDS} from './gateText/vocabulary';

/** A longer query finds nothing. */
export const MAX_QUERY_LENGTH = 200;
const MAX_GATE_NUMBER = 999;
const IGNORED_WORDS = [
  ...GATE_WORDS,
  ...STOP_WORDS,
  'entrance',
  'masuk',
  'giris',
  'مدخل',
];

/**
 * Returns the doorways of `mosqueId` that `query` names, best first. An exact
 * gate number ranks first. A query with no number or name returns every
 * doorway, by gate number.
 */
export function searchDoorways(query: string, mosqueId: MosqueId): Doorway[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const words = splitWords(query);
  const doorways = findDoorways(words, mosqueId);
  // "ba" starts both "Badr" and "bab", so both readings are searched.
  if (isIgnoredWordPrefix(words[words.length - 1])) {
    doorways.push(...findDoorways(words.slice(0, -1), mosqueId));
  }
  return [...new Set(doorways)];
}

/**
 * Returns the number from 1 to 999 in `query`, mapped or not. Returns null when
 * `query` has no number, several numbers, or one outside that range.
 */
export function parseGateNumber(query: string): number | null {
  if (query.length > MAX_QUERY_LENGTH) {
    return null;
  }
  const numbers = splitWords(query).filter(isNumeric).map(Number);
  const [gateNumber] = numbers;
  const isInRange = gateNumber >= 1 && gateNumber <= MAX_GATE_NUMBER;
  return new Set(numbers).size === 1 && isInRange ? gateNumber : null;
}

function findDoorways(words: string[], mosqueId: MosqueId): Doorway[] {
  const numerals = words.filter(isNumeric);
  const nameKeys = words
    .filter(word => !isNumeric(word) && !IGNORED_WORDS.includes(word))
    .map(toSpellingKey);
  const exactMatches = numerals.flatMap(
    numeral => findDoorwayByGateNumber(mosqueId, Number(numeral)) ?? [],
  );
  if (nameKeys.length > 0) {
    return [...exactMatches, ...findByName(nameKeys, mosqueId)];
  }
  if (numerals.length > 1) {
    return exactMatches;
  }
  return [...exactMatches, ...findByNumberPrefix(numerals[0] ?? '', mosqueId)];
}

function findByNumberPrefix(numeral: string, mosqueId: MosqueId): Doorway[] {
  const prefix = numeral.replace(/^0+/, '');
  return getMosqueDoorways(mosqueId).filter(doorway =>
    doorway.gateNumbers.some(number => String(number).startsWith(prefix)),
  );
}

/** Ranks whole words above half-typed ones, then shorter names first. */
function findByName(queryKeys: string[], mosqueId: MosqueId): Doorway[] {
  const entries = getNameIndex().filter(
    entry => entry.doorway.mosqueId === mosqueId,
  );
  let matches = entries.filter(entry =>
    queryKeys.every(key => hasKeyPrefix(entry, key)),
  );
  if (matches.length === 0) {
    matches = entries;
    for (const key of queryKeys) {
      const similarEntries = findEntriesByKey(key);
      matches = matches.filter(
        entry => hasKeyPrefix(entry, key) || similarEntries.includes(entry),
      );
    }
  }
  const countWholeWords = (entry: NameEntry): number =>
    queryKeys.filter(key => entry.keys.includes(key)).length;
  return matches
    .sort(
      (left, right) =>
        countWholeWords(right) - countWholeWords(left) ||
        left.wordCount - right.wordCount ||
        left.doorway.gateNumbers[0] - right.doorway.gateNumbers[0],
    )
    .map(entry => entry.doorway);
}

function hasKeyPrefix(entry: NameEntry, prefix: string): boolean {
  return entry.keys.some(key => key.startsWith(prefix));
}

function isIgnoredWordPrefix(prefix: string | undefined): boolean {
  return (
    prefix !== undefined && IGNORED_WORDS.some(word => word.startsWith(prefix))
  );
}

function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}
