import {DOORWAYS, type Doorway} from '@gate-finder/common/gates';
import {splitWords, toSpellingKey} from './normalizeText';
import {GATE_WORDS, NAME_SYNONYM_ROWS, STOP_WORDS} from './vocabulary';

/** One edit turns a shorter word into too many other words. */
const MIN_FUZZY_KEY_LENGTH = 4;

export interface NameEntry {
  doorway: Doorway;
  /** Spelling keys of the words of both names, and of their synonyms. */
  keys: string[];
  /** Words in the English name. */
  wordCount: number;
}

let nameIndex: NameEntry[] | undefined;

/** Returns an entry per named doorway of both mosques, built on first use. */
export function getNameIndex(): NameEntry[] {
  nameIndex ??= buildNameIndex();
  return nameIndex;
}

/**
 * Returns the entries that hold `key` or, when none does, a similar key. So
 * "faho" finds Fahd, but "badr" never finds Bakr.
 */
export function findEntriesByKey(key: string): NameEntry[] {
  const exactEntries = getNameIndex().filter(entry => entry.keys.includes(key));
  if (exactEntries.length > 0) {
    return exactEntries;
  }
  return getNameIndex().filter(entry =>
    entry.keys.some(nameKey => isSimilarKey(nameKey, key)),
  );
}

/**
 * True when the keys are equal, or differ by one inserted, deleted or replaced
 * letter other than the first.
 */
function isSimilarKey(left: string, right: string): boolean {
  if (left === right) {
    return true;
  }
  if (
    left[0] !== right[0] ||
    Math.min(left.length, right.length) < MIN_FUZZY_KEY_LENGTH
  ) {
    return false;
  }
  let index = 1;
  while (left[index] === right[index]) {
    index += 1;
  }
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1)
  );
}

function buildNameIndex(): NameEntry[] {
  const synonymGroups = NAME_SYNONYM_ROWS.map(row =>
    toSpellingKey(row).split(' '),
  );
  const listSynonyms = (key: string): string[] =>
    synonymGroups.find(group => group.includes(key)) ?? [key];

  return DOORWAYS.filter(doorway => doorway.hasProperName).map(doorway => {
    const englishKeys = listNameKeys(doorway.nameEn);
    const arabicKeys = listNameKeys(doorway.nameAr);
    return {
      doorway,
      keys: [...englishKeys, ...arabicKeys].flatMap(listSynonyms),
      wordCount: englishKeys.length,
    };
  });
}

function listNameKeys(name: string): string[] {
  return splitWords(name)
    .filter(word => !GATE_WORDS.has(word) && !STOP_WORDS.has(word))
    .map(toSpellingKey);
}
