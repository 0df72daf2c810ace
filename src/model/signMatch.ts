import {
  findDoorwayByGateNumber,
  getMosqueDoorways,
  MOSQUE_IDS,
  type Coordinates,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {findEntriesByKey} from './gateText/nameIndex';
import {
  readSign,
  type SignLine,
  type SignReading,
} from './gateText/signReading';
import {findMosqueAt} from './geometry';

export type {SignLine};

export interface SignMatch {
  doorway: Doorway;
  gateNumber: number;
}

export type SignInterpretation =
  | ({kind: 'match'} & SignMatch)
  /** `candidates` holds the match in each mosque that has one. */
  | {kind: 'needsMosque'; candidates: SignMatch[]}
  | {kind: 'unmappedNumber'; mosqueId: MosqueId; gateNumber: number}
  | {kind: 'noMatch'};

const NO_MATCH: SignInterpretation = {kind: 'noMatch'};

/**
 * Identifies the gate whose sign was recognised as `lines`. With a null
 * `mosqueId`, only a name on the sign settles the mosque.
 */
export function interpretSign(
  lines: readonly SignLine[],
  mosqueId: MosqueId | null,
): SignInterpretation {
  const reading = readSign(lines);
  if (reading === null) {
    return NO_MATCH;
  }
  return mosqueId === null
    ? interpretInBothMosques(reading)
    : interpretInMosque(reading, mosqueId);
}

/**
 * Returns the match in the mosque at `position`. When `position` is null or
 * outside both mosques, returns the match in each mosque that the sign fits.
 */
export function matchSignText(
  lines: readonly SignLine[],
  position: Coordinates | null,
): SignMatch[] {
  const mosqueId = position === null ? null : findMosqueAt(position);
  return listMatches(interpretSign(lines, mosqueId));
}

function interpretInBothMosques(reading: SignReading): SignInterpretation {
  const results = MOSQUE_IDS.map(id => interpretInMosque(reading, id)).filter(
    result => result.kind !== 'noMatch',
  );
  if (results.length === 0) {
    return NO_MATCH;
  }
  const isSettledByName = reading.nameKeys.length > 0 && results.length === 1;
  return isSettledByName
    ? results[0]
    : {kind: 'needsMosque', candidates: results.flatMap(listMatches)};
}

function interpretInMosque(
  reading: SignReading,
  mosqueId: MosqueId,
): SignInterpretation {
  if (reading.gateNumbers.length === 0) {
    return interpretName(reading, mosqueId);
  }
  const [gateNumber] = reading.gateNumbers;
  const doorway = findDoorwayByGateNumber(mosqueId, gateNumber);
  if (!doorway) {
    return isUnmappedGateSign(reading, mosqueId)
      ? {kind: 'unmappedNumber', mosqueId, gateNumber}
      : NO_MATCH;
  }
  return isSignOfDoorway(reading, doorway)
    ? {kind: 'match', doorway, gateNumber}
    : NO_MATCH;
}

/** A sign with no number must say "gate" and name exactly one doorway. */
function interpretName(
  reading: SignReading,
  mosqueId: MosqueId,
): SignInterpretation {
  const doorways = findNamedDoorways(reading, mosqueId);
  if (!reading.hasGateWord || reading.hasUnknownWord || doorways.length !== 1) {
    return NO_MATCH;
  }
  const [doorway] = doorways;
  return {kind: 'match', doorway, gateNumber: doorway.gateNumbers[0]};
}

function isSignOfDoorway(reading: SignReading, doorway: Doorway): boolean {
  if (
    !reading.gateNumbers.every(number => doorway.gateNumbers.includes(number))
  ) {
    return false;
  }
  if (reading.nameKeys.length === 0) {
    return !reading.hasUnknownWord;
  }
  // A name, number and gate word that agree outweigh an unknown word.
  return (
    findNamedDoorways(reading, doorway.mosqueId).includes(doorway) &&
    (reading.hasGateWord || !reading.hasUnknownWord)
  );
}

function isUnmappedGateSign(reading: SignReading, mosqueId: MosqueId): boolean {
  const {gateNumbers, nameKeys, hasGateWord, hasUnknownWord} = reading;
  if (new Set(gateNumbers).size > 1 || nameKeys.length > 0 || hasUnknownWord) {
    return false;
  }
  // A bare number above the mosque's numbering, such as 911, is not a gate.
  const mappedNumbers = getMosqueDoorways(mosqueId).flatMap(
    doorway => doorway.gateNumbers,
  );
  return hasGateWord || gateNumbers[0] < Math.max(...mappedNumbers);
}

/** Returns the doorways whose name holds every name word on the sign. */
function findNamedDoorways(
  {nameKeys}: SignReading,
  mosqueId: MosqueId,
): Doorway[] {
  if (nameKeys.length === 0) {
    return [];
  }
  const [firstEntries, ...otherEntryLists] = nameKeys.map(findEntriesByKey);
  return firstEntries
    .filter(entry => entry.doorway.mosqueId === mosqueId)
    .filter(entry => otherEntryLists.every(list => list.includes(entry)))
    .map(entry => entry.doorway);
}

function listMatches(result: SignInterpretation): SignMatch[] {
  if (result.kind === 'match') {
    return [{doorway: result.doorway, gateNumber: result.gateNumber}];
  }
  return result.kind === 'needsMosque' ? result.candidates : [];
}
