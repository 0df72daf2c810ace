import {DOORWAYS} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {computeGuidanceTo, createFix, KAABA_FIX} from './fixtures';

describe('guidance between rings by GPS', () => {
  it("stays on the target's ring although an expansion door is nearer", () => {
    expect(computeGuidanceTo('mk-79', createFix('mk-135'))).toMatchObject({
      leg: {kind: 'ring', ringId: 'makkah-main'},
      laterLegs: [],
    });
  });

  it("starts on the user's own ring far from the target's", () => {
    expect(computeGuidanceTo('mk-79', createFix('mk-100'))).toMatchObject({
      leg: {kind: 'ring', ringId: 'makkah-expansion'},
      laterLegs: [{kind: 'openGround'}, {kind: 'ring', ringId: 'makkah-main'}],
    });
  });

  it.each([
    ['mk-120', 'mk-62'],
    ['mk-25', 'mk-45'],
    ['mk-35', 'mk-45'],
  ])(
    'starts from the Kaaba to %s at the exit that the compass names',
    (targetId, expectedExitId) => {
      expect(computeGuidanceTo(targetId, KAABA_FIX)).toMatchObject({
        currentDoorway: {id: expectedExitId},
      });
    },
  );

  it('measures an open-ground leg from the fix', () => {
    expect(
      computeGuidanceTo('md-16', createFix('md-16', {eastM: 80, northM: 60})),
    ).toMatchObject({
      leg: {kind: 'openGround', distanceM: expect.closeTo(100, 0)},
      instruction: {kind: 'walkStraight', compassDirection: 'southWest'},
    });
  });

  it('leads around a corner rather than to a distant gate in sight', () => {
    const fix = createFix('md-12', {eastM: 22, northM: 44});
    expect(computeGuidanceTo('md-309', fix)).toMatchObject({
      instruction: {kind: 'goToStart', doorway: {id: 'md-12'}},
    });
  });

  it('leads to a courtyard gate first from outside the fence', () => {
    expect(
      computeGuidanceTo('md-10', createFix('md-320', {eastM: -40})),
    ).toMatchObject({
      instruction: {kind: 'goToStart', doorway: {id: 'md-320'}},
    });
  });

  it('leads to a door first from inside a building', () => {
    expect(
      computeGuidanceTo('md-320', createFix('md-10', {eastM: 40})),
    ).toMatchObject({instruction: {kind: 'goToStart', doorway: {id: 'md-10'}}});
  });

  it('gives a connected chain of legs to the target from any fix', () => {
    const idArbitrary = fc.constantFrom(...DOORWAYS.map(({id}) => id));
    const offsetArbitrary = fc.integer({min: -150, max: 150});
    fc.assert(
      fc.property(
        idArbitrary,
        idArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (startId, targetId, eastM, northM) => {
          const guidance = computeGuidanceTo(
            targetId,
            createFix(startId, {eastM, northM}),
          );
          fc.pre(guidance.state === 'enRoute');
          const legs = [guidance.leg, ...guidance.laterLegs];
          expect([...legs.map(leg => leg.from.id), targetId]).toEqual([
            guidance.currentDoorway.id,
            ...legs.map(leg => leg.to.id),
          ]);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});
