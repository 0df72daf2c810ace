import {runTour} from './tour/runTour';

const TOUR_TIMEOUT_MS = 180_000;

it(
  'passes the accessibility audit on every screen in Arabic at 320 × 568',
  async () => {
    expect(await runTour({language: 'ar', width: 320, height: 568})).toEqual(
      [],
    );
  },
  TOUR_TIMEOUT_MS,
);
