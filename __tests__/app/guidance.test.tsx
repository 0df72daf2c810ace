import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {createFakeLayoutDirection} from '../../dev/fakes/createFakeLayoutDirection';
import {KAABA_COORDINATES} from '../../src/model/routing/kaaba';
import {
  createSavedGate,
  createTestServices,
  emitFix,
  renderApp,
} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

const GATE_79 = getDoorway('mk-79');

/** The sweep flag of an SVG arc is 1 for clockwise. */
function getArrowSweepFlag() {
  return screen.getByTestId('dial-arrow').props.d.split('A')[1].split(' ')[4];
}

describe('the dial', () => {
  it.each([
    ['mk-3', '272 m · 16 gates along · clockwise', 'right'],
    ['mk-25', '695 m · 23 gates along · counter-clockwise', 'left'],
  ])(
    'acceptance check 3: from %s shows "%s"',
    async (doorwayId, expectedLine, side) => {
      const services = await renderGuidance();

      await emitFix(services, getDoorway(doorwayId));

      expect(screen.getByText(expectedLine)).toBeVisible();
      expect(
        screen.getByText(`Walk with the mosque on your ${side}`),
      ).toBeVisible();
    },
  );

  it('lists the next three gates', async () => {
    await emitFix(await renderGuidance(), getDoorway('mk-3'));

    expect(screen.getByLabelText('Next gates: 2, 1, 94')).toBeVisible();
  });

  it.each([
    ['en', 'ltr', 'mk-3', '1'],
    ['ar', 'rtl', 'mk-3', '1'],
    ['ar', 'rtl', 'mk-25', '0'],
  ])(
    'draws the physical direction in %s (%s) from %s',
    async (language, direction, doorwayId, expectedFlag) => {
      const services = createTestServices(
        {settings: {language}, savedGates: [createSavedGate('mk-79')]},
        {layoutDirection: createFakeLayoutDirection(direction)},
      );

      await emitFix(await renderApp(services), getDoorway(doorwayId));

      expect(getArrowSweepFlag()).toBe(expectedFlag);
    },
  );

  it('draws no arrow without a position', async () => {
    await renderGuidance();

    expect(screen.getByText('Position unknown')).toBeVisible();
    expect(screen.queryByTestId('dial-arrow')).toBeNull();
  });

  it.each([
    [50, 'Accuracy 50 m'],
    [51, 'approximate (51 m)'],
    [151, 'Position unknown'],
  ])('shows an accuracy of %d m as "%s"', async (accuracyM, expectedText) => {
    await emitFix(await renderGuidance(), getDoorway('mk-3'), accuracyM);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('asks the user to check the saved number on arrival', async () => {
    await emitFix(
      await renderGuidance('mk-81', {gateNumber: 82}),
      getDoorway('mk-81'),
    );

    expect(screen.getByText('You are at your gate')).toBeVisible();
    expect(screen.getByText('Check that the sign says 82')).toBeVisible();
  });

  it('claims no arrival from an inaccurate fix', async () => {
    await emitFix(await renderGuidance(), GATE_79, 40);

    expect(screen.queryByText('You are at your gate')).toBeNull();
    expect(screen.getByText('Your gate is close. Look for 79')).toBeVisible();
  });

  it('says when the user is outside the mosque', async () => {
    await emitFix(await renderGuidance(), {
      lat: GATE_79.lat - 0.09,
      lng: GATE_79.lng,
    });

    expect(
      screen.getByText('You appear to be outside the mosque'),
    ).toBeVisible();
    expect(screen.getByText('The gate is 10 km north of you')).toBeVisible();
  });

  it('names the saved gate’s mosque at the other mosque', async () => {
    await emitFix(await renderGuidance(), getDoorway('md-7'));

    expect(
      screen.getByText('This gate is at the Grand Mosque, Makkah'),
    ).toBeVisible();
  });

  it('tells a user near the Kaaba to keep moving with the crowd', async () => {
    await emitFix(await renderGuidance(), KAABA_COORDINATES);

    expect(
      screen.getByText(/^When you finish, keep moving with the crowd/),
    ).toBeVisible();
    expect(screen.getByText('Once outside')).toBeVisible();
    expect(screen.queryByText(/^Walk with/)).toBeNull();
  });

  it('names the gate that the route from the Kaaba starts at', async () => {
    await emitFix(await renderGuidance(), {
      ...KAABA_COORDINATES,
      lat: KAABA_COORDINATES.lat + 0.0003,
    });

    expect(screen.getByText('from Gate 45')).toBeVisible();
  });

  it('points from the Kaaba to the exit for an expansion gate', async () => {
    await renderGuidance('mk-100');

    expect(screen.getByText(/^Leave by gate (45|62) first/)).toBeVisible();
  });

  it('shows no Kaaba compass for a Madinah gate', async () => {
    await renderGuidance('md-7');

    expect(screen.queryByText(/Black Stone/)).toBeNull();
  });

  it('warns of the way between Madinah’s gates 35 and 37', async () => {
    await emitFix(await renderGuidance('md-38'), getDoorway('md-28'));

    expect(
      screen.getByText('The way between gates 35 and 37 may be closed'),
    ).toBeVisible();
  });
});

describe('feedback', () => {
  it.each([
    ['mk-80', 1],
    ['mk-3', 2],
  ])(
    'after leaving for %s and returning, has pulsed %d times',
    async (doorwayId, expectedCount) => {
      const services = await renderGuidance();

      for (const doorway of [GATE_79, getDoorway(doorwayId), GATE_79]) {
        await emitFix(services, doorway);
      }

      expect(services.haptics.getPulseCount()).toBe(expectedCount);
    },
  );

  it('announces one sentence for fixes that share an instruction', async () => {
    const services = await renderGuidance();

    for (const doorwayId of ['mk-3', 'mk-2', 'mk-1']) {
      await emitFix(services, getDoorway(doorwayId));
    }

    expect(services.screenReader.getAnnouncements()).toEqual([
      'King Fahd Gate 79, 272 m, 16 gates along, clockwise, Walk with the mosque on your right, Accuracy 8 m',
    ]);
  });

  it('keeps the arrow’s direction through one noisy fix', async () => {
    const services = await renderGuidance();

    await emitFix(services, getDoorway('mk-3'), 30);
    await emitFix(services, getDoorway('mk-25'), 30);

    expect(getArrowSweepFlag()).toBe('1');
  });
});
