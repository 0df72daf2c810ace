import {
  getMosqueDoorways,
  getDoorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {
  MAX_QUERY_LENGTH,
  parseGateNumber,
  searchDoorways,
} from '../../src/model/gateSearch';
import {ALL_GATES, NAMED_DOORWAYS} from './gateTextFixtures';

const OVERSIZED_QUERY = '79'.padEnd(MAX_QUERY_LENGTH + 1);

/** A doorway id, and queries separated by "|". */
const QUERY_ROWS = [
  ['mk-79', 'bab79|no. 79|#79|079|  Gate  79 |Pintu 79|79. Kapı|79 nolu kapı'],
  ['mk-79', 'گیٹ نمبر ۷۹|باب رقم ٧٩'],
  ['mk-79', '\u200f79\u200e|\u2066fa\u200chd\u2069|７９'],
  ['mk-79', 'king fahad|Kral Fahd|Raja Fahd|Melik Fehd Kapısı|bab e fahad'],
  ['mk-79', 'fahd king|kingfahdgate|fahed|king fahd g|king fahd 7'],
  ['mk-79', 'شاہ فہد|بَابُ الْمَلِكِ فَهْد|فـهـد|ملک فھد'],
  ['mk-19', 'babussalam|Selam|Bâbüsselâm|babus salam|As-Salaam|assalam'],
  ['mk-62', 'Umra|Umrah|Umre|UMRE KAPISI|umroh|babul umrah|عمرہ|العمره'],
  ['mk-45', 'Fath|Fateh|Fatah|FETİH|alfath|al fat'],
  ['mk-1', 'Abdulaziz|Abdul Aziz|Abd al-Aziz|Abdülaziz|abdel azeez|aziz'],
  ['mk-1', 'عبدالعزيز|عبد العزیز'],
  ['mk-100', 'abdullah|abdallah|abdulla|عبد الله|عبداللہ'],
  ['mk-25', 'Merve|marwa|مروہ'],
  ['mk-3', 'Ecyad|اجیاد|أجياد'],
  ['mk-17', 'ali|Hz. Ali|علی|على'],
  ['mk-22', 'bani shaiba|Beni Şeybe|bani syaibah'],
  ['mk-81', '81-83|81–83|81-8|81, 82|٨١-٨٣'],
  ['md-2', 'Ebubekir Sıddık|abubakar|ابوبکر|أبو بكر الصديق'],
  ['md-5', 'Kuba|قبا'],
  ['md-12', 'Abdülmecid|abdul majeed|عبد المجيد'],
  ['md-16', 'Ömer|umar ibn khattab'],
  ['md-24', 'Osman|Utsman bin Affan|Uthman'],
  ['md-40', 'Cibril|jibril|جبرائیل'],
];

function searchIds(query: string, mosqueId: MosqueId = 'makkah') {
  return searchDoorways(query, mosqueId).map(doorway => doorway.id);
}

describe('searchDoorways', () => {
  it.each(['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])(
    'ranks the doorway of every gate number first in digits %s',
    digits => {
      expect.assertions(240);
      for (const {doorway, gateNumber} of ALL_GATES) {
        const query = String(gateNumber).replace(
          /\d/g,
          digit => digits[Number(digit)],
        );
        expect(searchIds(query, doorway.mosqueId)[0]).toBe(doorway.id);
      }
    },
  );

  it.each(
    QUERY_ROWS.flatMap(([id, queries]) =>
      queries.split('|').map(query => [id, query]),
    ),
  )('ranks %s first for "%s"', (id, query) => {
    expect(searchIds(query, getDoorway(id).mosqueId)[0]).toBe(id);
  });

  it.each(['nameEn', 'nameAr'] as const)(
    'keeps a doorway listed at every keystroke of its %s',
    field => {
      const failedQueries = NAMED_DOORWAYS.flatMap(doorway =>
        [...doorway[field]]
          .map((_letter, index) => doorway[field].slice(0, index + 1))
          .filter(
            query => !searchIds(query, doorway.mosqueId).includes(doorway.id),
          ),
      );
      expect(failedQueries).toEqual([]);
    },
  );

  it.each([
    '',
    '  ',
    '#',
    'Gate',
    'bab',
    'باب',
    'البوابة',
    'دروازہ',
    'Pintu',
    'KAPI',
    'gat',
    'pin',
    'kapıs',
    'درو',
  ])('lists every doorway by gate number for "%s"', query => {
    expect(searchDoorways(query, 'makkah')).toEqual(
      getMosqueDoorways('makkah'),
    );
  });

  it('ranks a name above the rest when the query also starts a gate word', () => {
    expect(searchIds('ba').slice(0, 3)).toEqual(['mk-22', 'mk-21', 'mk-1']);
  });

  it('ranks an exact number above the numbers that start with it', () => {
    expect(searchIds('4')).toEqual(['mk-4', 'mk-41', 'mk-45']);
  });

  it('ranks the number above a name that contradicts it', () => {
    expect(searchIds('King Fahd 80')).toEqual(['mk-80', 'mk-79']);
  });

  it('lists every doorway that shares a name', () => {
    expect(searchIds('Ajyad')).toEqual(['mk-3', 'mk-5']);
  });

  it('does not confuse Fath with Fahd', () => {
    expect(searchIds('fath')).toEqual(['mk-45']);
  });

  it.each(['301', 'Bilal', 'Omar'])(
    "does not fall through to Madinah's %s",
    query => {
      expect(searchIds(query, 'makkah')).toEqual([]);
    },
  );

  it.each(['50', 'Safa', 'toilet', 'Ворота', 'constructor'])(
    'finds nothing for "%s"',
    query => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  it('finds nothing for an oversized query', () => {
    expect(searchIds(OVERSIZED_QUERY)).toEqual([]);
  });

  it('returns distinct doorways of the given mosque for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), query => {
        const ids = searchIds(query, 'madinah');
        expect(ids).toEqual(
          [...new Set(ids)].filter(id => id.startsWith('md-')),
        );
      }),
      {seed: 79, numRuns: 500},
    );
  });
});

describe('parseGateNumber', () => {
  it.each([
    ['82', 82],
    ['bab79', 79],
    ['no. 079', 79],
    ['باب ٥٠', 50],
    ['\u200f۵۰', 50],
    ['King Fahd Gate 21', 21],
    ['79 ٧٩', 79],
    ['1', 1],
    ['999', 999],
  ])('parses "%s" as %d', (query, expectedNumber) => {
    expect(parseGateNumber(query)).toBe(expectedNumber);
  });

  it.each(['', 'gate', 'King Fahd', '0', '1000', '81-83', '7.5'])(
    'returns null for "%s"',
    query => {
      expect(parseGateNumber(query)).toBeNull();
    },
  );

  it('returns null for an oversized query', () => {
    expect(parseGateNumber(OVERSIZED_QUERY)).toBeNull();
  });
});
