import {getDoorway, MOSQUE_IDS, type MosqueId} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {interpretSign, matchSignText} from '../../src/model/signMatch';
import {ALL_GATES, NAMED_DOORWAYS, parseSignLines} from './gateTextFixtures';

const JEDDAH = {lat: 21.5433, lng: 39.1728};

function interpretText(sign: string, mosqueId: MosqueId | null) {
  return interpretSign(parseSignLines(sign), mosqueId);
}

describe('matchSignText', () => {
  it.each(['#@200', 'GATE #', 'wl / Gate No. / #@120'])(
    'matches every gate number on the sign "%s"',
    template => {
      expect.assertions(240);
      for (const gate of ALL_GATES) {
        const lines = parseSignLines(
          template.replace('#', String(gate.gateNumber)),
        );
        expect(matchSignText(lines, gate.doorway)).toEqual([gate]);
      }
    },
  );

  it.each(['nameEn', 'nameAr'] as const)(
    'matches every gate number under its %s',
    field => {
      expect.assertions(240);
      for (const gate of ALL_GATES) {
        const lines = parseSignLines(
          `${gate.doorway[field]} / ${gate.gateNumber}@120`,
        );
        expect(matchSignText(lines, gate.doorway)).toEqual([gate]);
      }
    },
  );

  it("never matches a name with another doorway's number", () => {
    const matchedSigns = NAMED_DOORWAYS.flatMap(({nameEn, mosqueId}) =>
      ALL_GATES.filter(({doorway}) => doorway.mosqueId === mosqueId)
        .filter(
          ({doorway}) => !doorway.nameEn.startsWith(nameEn.replace('Gate', '')),
        )
        .map(({doorway, gateNumber}) => ({
          doorway,
          sign: `${nameEn} / ${gateNumber}@120`,
        }))
        .filter(
          ({doorway, sign}) =>
            matchSignText(parseSignLines(sign), doorway).length > 0,
        ),
    );
    expect(matchedSigns).toEqual([]);
  });

  it.each([
    ['no position', null],
    ['a position outside both mosques', JEDDAH],
  ])(
    'returns a candidate from each mosque with %s',
    (_description, position) => {
      expect(matchSignText(parseSignLines('GATE 25'), position)).toEqual([
        {doorway: getDoorway('mk-25'), gateNumber: 25},
        {doorway: getDoorway('md-24'), gateNumber: 25},
      ]);
    },
  );

  it("does not fall through to the other mosque's number", () => {
    expect(
      matchSignText(parseSignLines('GATE 320'), getDoorway('mk-79')),
    ).toEqual([]);
  });
});

describe('interpretSign', () => {
  describe.each([
    [
      'a name alone',
      79,
      ['KING FAHD GATE', 'King Fahad / Gate', 'KINGFAHDGATE'],
    ],
    [
      'spacing and punctuation',
      84,
      [
        'GATE84',
        'Gate No.84',
        'GATE: 84',
        '(84)',
        '84. Kapı',
        'باب ٨٤',
        '\u200f84',
      ],
    ],
    ['digits read as letters', 100, ['1OO', 'l00', 'GATE IOO', 'GATE1O0']],
    [
      'misread letters',
      1,
      ['K1NG ABDU1 AZ1Z GATE', 'KlNG ABDULAZlZ GATE', 'CATE 1'],
    ],
    [
      'Arabic read as Latin noise',
      79,
      [
        'agd clloll wl / 79@90',
        'agd clloll wl GATE 79',
        'Jae als aznall@31 / 79 8) 2 ellall ol@50 / King Fahd Gate No. 79@35',
        'Span OL / KING FAHD GATE / V9 / 79',
      ],
    ],
    [
      'smaller unrelated text',
      84,
      [
        '84@200 / 12@20',
        '84@200 / WC 3@20',
        '84@200 / No Smoking@20',
        'GATE 84@80 / Toilets →@20',
        'GATE 84@80 / Gate 85@20',
      ],
    ],
    [
      'other text of a gate sign',
      84,
      [
        'Masjid Al-Haram / Gate 84',
        "Women's Entrance / Gate 84",
        'GATE 84 / 12:30',
      ],
    ],
  ])('with %s', (_description, gateNumber, signs) => {
    it.each(signs)(`matches "%s" to gate ${gateNumber}`, sign => {
      expect(interpretText(sign, 'makkah')).toMatchObject({
        kind: 'match',
        gateNumber,
      });
    });
  });

  it.each(['Gates 81-83', '81 82 83'])('matches "%s" to one doorway', sign => {
    expect(interpretText(sign, 'makkah')).toEqual({
      kind: 'match',
      doorway: getDoorway('mk-81'),
      gateNumber: 81,
    });
  });

  it.each([
    ['KING FAHD GATE / 79', 'mk-79'],
    ['KING FAHD GATE / 21', 'md-20'],
    ['AL SALAM GATE / 1', 'md-1'],
    ['Umrah Gate', 'mk-62'],
    ['Ali bin Abi Talib Gate', 'md-28'],
  ])('settles the mosque from the name in "%s"', (sign, id) => {
    expect(interpretText(sign, null)).toMatchObject({
      kind: 'match',
      doorway: {id},
    });
  });

  it.each([
    'GATE 25',
    'GATE 79',
    'GATE 320',
    'GATE 50',
    'KING FAHD GATE',
    'Ali Gate',
  ])('needs the mosque for "%s"', sign => {
    expect(interpretText(sign, null).kind).toBe('needsMosque');
  });

  it.each([
    ['GATE 50', 'makkah', 50],
    ['50@200', 'makkah', 50],
    ['GATE 320', 'makkah', 320],
    ['GATE 79', 'madinah', 79],
  ] as const)(
    'reports "%s" as unmapped in %s',
    (sign, mosqueId, gateNumber) => {
      expect(interpretText(sign, mosqueId)).toEqual({
        kind: 'unmappedNumber',
        mosqueId,
        gateNumber,
      });
    },
  );

  it('never changes a labelled number because of another line', () => {
    const otherLines = fc.record({
      text: fc.oneof(
        fc.string(),
        fc.string({unit: 'binary'}),
        fc.nat(400).map(String),
      ),
      heightPx: fc.integer({min: 1, max: 300}),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...ALL_GATES),
        otherLines,
        (gate, otherLine) => {
          const lines = [
            otherLine,
            ...parseSignLines(`GATE ${gate.gateNumber}`),
          ];
          expect([{kind: 'match', ...gate}, {kind: 'noMatch'}]).toContainEqual(
            interpretSign(lines, gate.doorway.mosqueId),
          );
        },
      ),
      {seed: 79, numRuns: 500},
    );
  });

  it.each([
    ['no lines', []],
    ['too many lines', Array(101).fill({text: 'GATE 79', heightPx: 40})],
    ['too much text', [{text: 'GATE 79'.padEnd(2001), heightPx: 40}]],
  ])('matches nothing for %s', (_description, lines) => {
    expect(interpretSign(lines, 'makkah')).toEqual({kind: 'noMatch'});
  });

  // Each row lists signs separated by "|".
  describe.each([
    ['a clock', '12:30|12 : 13|12 30|5 pm|Fajr / 5:21'],
    ['a date', '2027|1448|7 Jan|JAN / 7@100|07/01/2027|29@120 / Rajab 1448'],
    ['toilets', 'WC 3|W.C / 3@100|WC@15 / 3@200|Toilets 5|MEN / 3@90'],
    ["a hotel's gate", 'Gate 4 - Jabel Omar|HILTON HOTEL@20 / GATE 3@80'],
    ['an unknown name', 'Anjum Gate 2|Elaf Kinda / GATE 6|King Salman Gate'],
    ['a floor', '2nd Floor|Floor 2|Level / 3@100|L2|B1'],
    ['an escalator', 'Escalator 16|ESCALATOR / 16@100|Ajyad Escalator 3'],
    ['a shoe rack', 'Shoe rack 79|Shoes@20 / 79@200'],
    ['transport', 'Bus 3|P3|Gate A12|King Abdulaziz Airport Gate 1'],
    ['a price', 'SR 5|5 SAR|$5|3.50|50%|25@100 / SR|5@100 / Riyals'],
    ['a phone number', '+966 12 345|012 555 0100|911'],
    ['a temperature', '35°C|35 C|35@100 / °C|Makkah 37°C'],
    ['another caption', 'EXIT 5|Group 25|KFC / 24@80|Umrah Package 62'],
    ['a direction', 'To King Fahd Gate|Gate 79 →|Gate 79 >|Umrah Gate / 150 m'],
    ['several gates', 'Gates 70-93|Gate 79 / Gate 62|Fahd Gate / Umrah Gate'],
    ['a contradiction', 'KING FAHD GATE 97|KING FAHD GATE / 62 wl'],
    ['a contradiction', 'Gate 79 / 80@100|GATE 79@100 / UMRAH GATE@20'],
    ['a name of two doorways', 'Ajyad Gate|Omar bin Al-Khattab Gate'],
    ['noise', 'GATE|Gate 0|ll|I|o1|Glas 3 gi ob|8) 2 ellall ol'],
  ])('with %s', (_description, signs) => {
    it.each(signs.split('|'))('matches nothing for "%s"', sign => {
      for (const mosqueId of [...MOSQUE_IDS, null]) {
        expect(interpretText(sign, mosqueId)).toEqual({kind: 'noMatch'});
      }
    });
  });
});
