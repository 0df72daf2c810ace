import {getDoorway} from '@gate-finder/common/gates';
import {MARWAH_DOORWAY_ID} from '../../../src/model/guidance';
import {
  computeGuidanceTo,
  createFix,
  createManualPosition,
  MINUTE_MS,
} from './fixtures';

describe('manual position', () => {
  it('guides without a fix and reports its age', () => {
    const manualPosition = createManualPosition('mk-25', MINUTE_MS);
    expect(computeGuidanceTo('mk-79', null, {manualPosition})).toMatchObject({
      state: 'enRoute',
      source: {kind: 'manual', doorway: {id: 'mk-25'}, ageMs: MINUTE_MS},
    });
  });

  it('overrides an accurate fix for 30 minutes', () => {
    const manualPosition = createManualPosition('mk-25', 30 * MINUTE_MS - 1);
    expect(
      computeGuidanceTo('mk-79', createFix('mk-3'), {manualPosition}),
    ).toMatchObject({currentDoorway: {id: 'mk-25'}});
  });

  it('expires after 30 minutes', () => {
    const manualPosition = createManualPosition('mk-25', 30 * MINUTE_MS);
    expect(
      computeGuidanceTo('mk-79', createFix('mk-3'), {manualPosition}),
    ).toMatchObject({currentDoorway: {id: 'mk-3'}});
  });

  it('expires when the clock is set back', () => {
    const manualPosition = createManualPosition('mk-25', -120 * MINUTE_MS);
    expect(computeGuidanceTo('mk-79', null, {manualPosition}).state).toBe(
      'positionUnknown',
    );
  });

  it('has no negative age when it is newer than nowMs', () => {
    const manualPosition = createManualPosition('mk-25', -500);
    expect(computeGuidanceTo('mk-79', null, {manualPosition})).toMatchObject({
      source: {ageMs: 0},
    });
  });

  it('is otherMosque at a doorway of the other mosque', () => {
    const manualPosition = createManualPosition('md-1');
    expect(computeGuidanceTo('mk-79', null, {manualPosition}).state).toBe(
      'otherMosque',
    );
  });

  it('offers the far end of an open-ground leg', () => {
    const manualPosition = createManualPosition('md-320');
    expect(computeGuidanceTo('md-10', null, {manualPosition})).toMatchObject({
      leg: {kind: 'openGround', nextDoorways: [{id: 'md-10'}]},
      instruction: {kind: 'walkStraight', compassDirection: 'east'},
    });
  });

  it('identifies the Marwah doorway', () => {
    expect(getDoorway(MARWAH_DOORWAY_ID).nameEn).toBe('Al-Marwah Gate');
  });
});
