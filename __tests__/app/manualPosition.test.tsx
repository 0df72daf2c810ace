import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {
  advanceTimers,
  emitFix,
  enterText,
  pressControl,
  restartApp,
} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

async function startAtMarwah(location = 'granted') {
  const services = await renderGuidance('mk-79', {location});
  await pressControl('I am at…');
  await pressControl('Marwah');
  return services;
}

async function advanceMinutes(services, minuteCount) {
  services.clock.advanceTime(minuteCount * 60_000);
  await advanceTimers(5000);
}

describe('"I am at…"', () => {
  it('guides with location blocked', async () => {
    await startAtMarwah('blocked');

    expect(
      screen.getByText('695 m · 23 gates along · counter-clockwise'),
    ).toBeVisible();
  });

  it('moves to a next gate that the user taps', async () => {
    await startAtMarwah();

    await pressControl('I am now at Gate 28');

    expect(screen.getByText('from Gate 28')).toBeVisible();
  });

  it('blocks a double tap from pressing the gates that come next', async () => {
    await startAtMarwah();
    await advanceTimers(1000);

    await pressControl('I am now at Gate 28');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('ignores an accurate fix', async () => {
    await emitFix(await startAtMarwah(), getDoorway('mk-79'), 3);

    expect(screen.getByText('from Gate 25')).toBeVisible();
  });

  it('shows its age after a restart', async () => {
    const services = await startAtMarwah();

    await advanceMinutes(services, 12);
    await restartApp(services);

    expect(screen.getByText('Position set by you 12 min ago')).toBeVisible();
  });

  it('ends after 30 minutes', async () => {
    await advanceMinutes(await startAtMarwah(), 30);

    expect(screen.getByText('Position unknown')).toBeVisible();
  });

  it('ends on "Use GPS"', async () => {
    await emitFix(await startAtMarwah(), getDoorway('mk-79'));

    await pressControl('Use GPS');

    expect(screen.getByText('You are at your gate')).toBeVisible();
  });

  it('asks for another number when the map lacks the typed one', async () => {
    await renderGuidance();
    await pressControl('I am at…');

    await enterText('Gate number or name', '50');

    expect(
      screen.getByText(/^Gate 50 is not on our map. Use the number/),
    ).toBeVisible();
  });
});
