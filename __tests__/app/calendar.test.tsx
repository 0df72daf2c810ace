import {screen} from '@testing-library/react-native';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
} from '../support/renderApp';

function renderAppAt(isoTime) {
  return renderApp(
    createTestServices({}, {clock: createFakeClock(Date.parse(isoTime))}),
  );
}

async function openCalendarAt(isoTime) {
  const services = await renderAppAt(isoTime);
  await pressControl('Calendar', 'tab');
  return services;
}

describe('the Calendar', () => {
  it('acceptance check 11: shows the Umm al-Qura date and the countdown to Ramadan', async () => {
    await openCalendarAt('2027-01-07T11:40:00Z');

    expect(screen.getByText('29 Rajab 1448')).toBeVisible();
    expect(screen.getByText('Thursday 7 January 2027')).toBeVisible();
    expect(screen.getByText('8 February 2027')).toBeVisible();
    expect(
      screen.getByLabelText('31 days, 9 hours, 20 minutes left'),
    ).toBeVisible();
  });

  it('counts down to each day of Hajj, the last being optional', async () => {
    await openCalendarAt('2027-01-07T11:40:00Z');

    for (const dayCount of [126, 127, 128, 129, 130, 131]) {
      expect(
        screen.getByText(`${dayCount} days, 9 hours, 20 minutes left`),
      ).toBeVisible();
    }
    expect(screen.getByText('Third day of Tashriq (optional)')).toBeVisible();
  });

  it('turns to Ramadan at midnight in Makkah while it is open', async () => {
    const services = await openCalendarAt('2027-02-07T20:59:58Z');
    expect(screen.getByLabelText('1 minute left')).toBeVisible();

    await advanceTime(services, 5000);

    expect(screen.getByText('Today is day 1 of Ramadan')).toBeVisible();
    expect(screen.getByText('Next Ramadan: 28 January 2028')).toBeVisible();
  });

  it('names the current day of Hajj and counts down to the next', async () => {
    await openCalendarAt('2027-05-15T09:00:00Z');

    expect(screen.getByText('Today: Day of Arafah')).toBeVisible();
    expect(screen.getByLabelText('12 hours left')).toBeVisible();
  });

  it('says when the next dates fall after its range', async () => {
    await openCalendarAt('2077-11-15T09:00:00Z');

    expect(screen.getAllByText(/falls after 1500 AH/)).toHaveLength(2);
  });

  it('asks to correct a clock that is outside its range', async () => {
    await openCalendarAt('1970-01-01T00:00:00Z');

    expect(screen.getByText('Check your phone’s date')).toBeVisible();
  });
});

describe('Home', () => {
  it('shows the Hijri date in its header', async () => {
    await renderAppAt('2027-02-08T09:00:00Z');

    expect(screen.getByText('1 Ramadan 1448')).toBeVisible();
  });
});
