import {DOORWAYS} from '@gate-finder/common/gates';
import {
  computeGuidanceTo,
  createFix,
  createManualPosition,
  MINUTE_MS,
  NOW_MS,
} from './fixtures';

describe('guidance states', () => {
  it.each([
    ['no fix', null],
    [
      'a fix over 2 minutes old',
      createFix('mk-3', {timestampMs: NOW_MS - 2 * MINUTE_MS - 1}),
    ],
    [
      'a fix from before the clock was set back',
      createFix('mk-3', {timestampMs: NOW_MS + 60 * MINUTE_MS}),
    ],
    ['a fix worse than 150 m', createFix('mk-3', {accuracyM: 151})],
    ['a negative accuracy', createFix('mk-3', {accuracyM: -1})],
    ['a latitude of NaN', createFix('mk-3', {northM: NaN})],
  ])('is positionUnknown with %s', (_, position) => {
    expect(computeGuidanceTo('mk-79', position).state).toBe('positionUnknown');
  });

  it('uses a fix at the limits of age and accuracy', () => {
    const fix = createFix('mk-3', {
      accuracyM: 150,
      timestampMs: NOW_MS - 2 * MINUTE_MS,
    });
    expect(computeGuidanceTo('mk-79', fix).state).toBe('enRoute');
  });

  it('is outsideMosque, with the distance, far from both mosques', () => {
    expect(
      computeGuidanceTo('mk-79', createFix('mk-79', {northM: -1000})),
    ).toMatchObject({
      state: 'outsideMosque',
      targetLine: {distanceM: expect.closeTo(1000, 0)},
    });
  });

  it('is otherMosque in Madinah with a gate in Makkah', () => {
    expect(computeGuidanceTo('mk-79', createFix('md-1'))).toMatchObject({
      state: 'otherMosque',
      currentMosqueId: 'madinah',
    });
  });

  it('is arrived at every doorway', () => {
    for (const {id} of DOORWAYS) {
      expect(computeGuidanceTo(id, createFix(id, {accuracyM: 25})).state).toBe(
        'arrived',
      );
    }
  });

  it.each([
    ['21 m away', {northM: -21}],
    ['with an accuracy of 26 m', {accuracyM: 26}],
  ])('is only approaching %s', (_, options) => {
    expect(computeGuidanceTo('mk-5', createFix('mk-5', options)).state).toBe(
      'approaching',
    );
  });

  it('is enRoute by the ring formula, with the next three doorways', () => {
    expect(computeGuidanceTo('mk-79', createFix('mk-3'))).toMatchObject({
      state: 'enRoute',
      currentDoorway: {id: 'mk-3'},
      totalDistanceM: expect.closeTo(271.6, 0),
      leg: {
        kind: 'ring',
        direction: 'clockwise',
        gateCount: 16,
        nextDoorways: [{id: 'mk-2'}, {id: 'mk-1'}, {id: 'mk-94'}],
      },
      laterLegs: [],
    });
  });

  it('offers no doorway beyond the target', () => {
    expect(computeGuidanceTo('mk-1', createFix('mk-3'))).toMatchObject({
      leg: {nextDoorways: [{id: 'mk-2'}, {id: 'mk-1'}]},
    });
  });

  it.each([
    [50, false],
    [51, true],
  ])(
    'reports accuracyM=%i with isApproximate=%s',
    (accuracyM, isApproximate) => {
      expect(
        computeGuidanceTo('mk-79', createFix('mk-3', {accuracyM})),
      ).toMatchObject({source: {kind: 'gps', accuracyM, isApproximate}});
    },
  );
});

describe('guidance to an unmapped gate', () => {
  const isTargetMapped = false;

  it('ends in followSigns with a fix at the mapped doorway', () => {
    expect(
      computeGuidanceTo('mk-45', createFix('mk-45'), {isTargetMapped}).state,
    ).toBe('followSigns');
  });

  it('ends in followSigns with a manual position at the mapped doorway', () => {
    const manualPosition = createManualPosition('mk-45');
    expect(
      computeGuidanceTo('mk-45', null, {isTargetMapped, manualPosition}).state,
    ).toBe('followSigns');
  });

  it('does not say that the gate is close', () => {
    expect(
      computeGuidanceTo('mk-79', createFix('mk-80'), {isTargetMapped}),
    ).toMatchObject({instruction: {kind: 'followRing'}});
  });
});
