/** Each entry of `rows` is a space-separated list of words. */
export function createWordSet(rows: string[]): ReadonlySet<string> {
  return new Set(rows.join(' ').split(' '));
}

// Every word below is written as `splitWords` returns it.

export const GATE_WORDS = createWordSet([
  'gate gates door doors bab baab',
  'باب بابان ابواب بوابه بوابات',
  'دروازه گيٹ darwaza',
  'pintu gerbang',
  'kapi kapisi kapilar kapilari',
]);

/** Articles, words for "number", and honorifics. */
export const STOP_WORDS = createWordSet([
  'the al el ul an un ar er ur as es us ash e i u ال',
  'no nr num number nomor nomer numara numarali nolu رقم نمبر',
  'hz hazrat hazreti sayyidina حضرت سيدنا',
]);

/**
 * Each row lists the translations and spellings of one word of a gate's name.
 * A spelling is listed only when `toSpellingKey` does not already cover it.
 */
export const NAME_SYNONYM_ROWS = [
  'king malik kral raja shah',
  'ملك شاه كنگ بادشاه',
  'bin ibn ibnu',
  'بن ابن',
  'abu abi',
  'ابو ابي',
  'abdulaziz aziz',
  'عبدالعزيز عزيز',
  'abdullah abdulla',
  'abdulmajid abdulmecit majid majidi',
  'مجيدي عبدالمجيد',
  'bakr bakar bekir',
  'badr badar bedir',
  'dhar zar dzar',
  'fahd fahad',
  'fath fatah fetih',
  'ghifari ghafari gifari',
  'hijrah hijra hicret',
  'هجره هجرت',
  'jibril jebreel jibrail cebrail gabriel',
  'جبريل جبراييل',
  'khattab hattab',
  'makkah mecca mekke',
  'nabi nabawi prophet peygamber',
  'nisa women ladies wanita kadinlar',
  'quraish quraisy kureys',
  'rahmah rahma rahmet',
  'رحمه رحمت',
  'saud suud',
  'shaibah syaibah seybe',
  'siddiq siddique shiddiq',
  'sultan سلطان',
  'uthman usman utsman',
];
