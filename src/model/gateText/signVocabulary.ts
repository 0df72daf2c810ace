import {createWordSet} from './vocabulary';

/** Premises that number gates of their own. */
export const VENUE_WORDS = createWordSet([
  'hotel hotels suites residence tower towers mall plaza endowment hospital',
  'hilton hyatt conrad jumeirah marriott sheraton fairmont swissotel pullman',
  'movenpick raffles rotana intercontinental oberoi jabal jabel',
  'airport terminal boarding flight station platform bus buses parking',
]);

/** Other numbered things, and the words of a direction sign. */
export const NON_GATE_WORDS = createWordSet([
  'wc toilet toilets restroom restrooms bathroom washroom ablution wudu',
  'floor level basement escalator escalators elevator lift stairs bridge',
  'shoe shoes rack shelf locker lockers box luggage zamzam water',
  'room hall zone row pillar column road street st rd taxi atm',
  'to towards ahead left right straight next use via',
]);

/** Words that a gate's sign may carry, but that identify no gate. */
export const NEUTRAL_WORDS = createWordSet([
  'entrance entry exit main emergency open closed welcome only for and of',
  'men mens women womens ladies wheelchair wheelchairs access',
  'masjid mosque haram grand holy prophet prophets nabawi saudi arabia',
  'king malik kral raja shah ملك شاه sultan',
  'abd abdul abu abi bin ibn bani',
]);

/** An arrow, or a distance such as "150 m". */
export const DIRECTION_PATTERN =
  /[←-⇿▲-◄➔-➾⬅-⬇]|->|<-|(?:^|\s)[<>]+(?!\S)|\d\s*(?:k?m|meters?|metres?|mins?)\b/i;

/** A time, date, decimal, year, phone number, price or unit, or "JAN". */
export const NON_GATE_NUMERAL_PATTERN =
  /\d\s?[:./]\s?\d|\d{4}|[°℃%]|^(?:C|[A-Z]{3})$|[$+]\s?\d|\b(?:SAR|SR|AM|PM)\b/;
