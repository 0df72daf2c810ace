import {computeGuidanceTo, createFix, KAABA_FIX} from './fixtures';

describe('guidance instruction', () => {
  it('is leaveTawaf near the Kaaba', () => {
    expect(computeGuidanceTo('mk-79', KAABA_FIX)).toMatchObject({
      isNearKaaba: true,
      instruction: {kind: 'leaveTawaf'},
    });
  });

  it('is lookForSign within 40 m of the target', () => {
    expect(computeGuidanceTo('mk-79', createFix('mk-80'))).toMatchObject({
      instruction: {kind: 'lookForSign'},
    });
  });

  it('is goToStart over 50 m from the current doorway', () => {
    expect(
      computeGuidanceTo('mk-79', createFix('mk-16', {eastM: 120})),
    ).toMatchObject({
      instruction: {
        kind: 'goToStart',
        doorway: {id: 'mk-16'},
        distanceM: expect.closeTo(120, 0),
        compassDirection: 'west',
      },
    });
  });

  it('does not send the user back to a doorway already passed', () => {
    const fix = createFix('mk-45', {eastM: -90, northM: 5});
    expect(computeGuidanceTo('mk-79', fix)).toMatchObject({
      currentDoorway: {id: 'mk-45'},
      instruction: {kind: 'followRing'},
    });
  });

  it('is walkStraight when approaching from over 40 m', () => {
    expect(
      computeGuidanceTo('mk-16', createFix('mk-16', {eastM: 45})),
    ).toMatchObject({
      state: 'approaching',
      instruction: {kind: 'walkStraight', compassDirection: 'west'},
    });
  });

  it.each([
    ['right', 'clockwise', 'mk-3'],
    ['left', 'counterclockwise', 'mk-25'],
  ])(
    'puts the mosque on the %s when walking %s',
    (mosqueSide, direction, startId) => {
      expect(computeGuidanceTo('mk-79', createFix(startId))).toMatchObject({
        leg: {direction},
        instruction: {kind: 'followRing', mosqueSide},
      });
    },
  );
});
