import fc from 'fast-check';
import {
  computeLostTime,
  LOST_TIME_PRESETS,
} from '../../src/model/items/lostTime';

it.each([
  ['hourAgo', '2027-01-15T00:30:00+03:00'],
  ['today', '2027-01-15T00:00:00+03:00'],
  ['yesterday', '2027-01-14T00:00:00+03:00'],
])('resolves %s to %s at 01:30 in Makkah', (preset, expectedTime) => {
  expect(
    computeLostTime(preset, new Date('2027-01-15T01:30:00+03:00')),
  ).toEqual(new Date(expectedTime));
});

it('never returns a future time', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2080-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      fc.constantFrom(...LOST_TIME_PRESETS),
      instants,
      (preset, now) => computeLostTime(preset, now) <= now,
    ),
    {seed: 1},
  );
});
