import {getDoorway} from '@gate-finder/common/gates';
import {act, screen} from '@testing-library/react-native';
import {advanceTime, emitFix, pressControl} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

const GATE_3 = getDoorway('mk-3');

async function setForeground(services, isForeground) {
  await act(async () => services.appLifecycle.setForeground(isForeground));
}

describe('location permission', () => {
  it('shows no prompt at launch', async () => {
    const services = await renderGuidance('mk-79', {location: 'requestable'});

    expect(services.permissions.getPromptedNames()).toEqual([]);
  });

  it('starts guidance once the user allows it', async () => {
    const services = await renderGuidance('mk-79', {location: 'requestable'});

    await pressControl('Use my location');
    await emitFix(services, GATE_3);

    expect(screen.getByText(/gates along/)).toBeVisible();
  });

  it('opens the system settings when blocked', async () => {
    const services = await renderGuidance('mk-79', {location: 'blocked'});

    await pressControl('Open settings');

    expect(services.permissions.getOpenSettingsCount()).toBe(1);
  });

  it('explains precise location after an approximate grant', async () => {
    await renderGuidance('mk-79', {location: 'approximate'});

    expect(screen.getByText(/Turn on precise location/)).toBeVisible();
  });

  it('drops the position and keeps the gate when revoked in the background', async () => {
    const services = await renderGuidance();
    await emitFix(services, GATE_3);

    await setForeground(services, false);
    services.permissions.setStatus('location', 'blocked');
    await setForeground(services, true);

    expect(screen.getByText('Position unknown')).toBeVisible();
    expect(screen.getByText('King Fahd Gate')).toBeVisible();
  });
});

describe('the location watch', () => {
  it('treats a fix over 2 minutes old as unknown', async () => {
    const services = await renderGuidance();
    await emitFix(services, GATE_3);

    await advanceTime(services, 125_000);

    expect(screen.getByText('Position unknown')).toBeVisible();
  });

  it('advises the user when the phone has no signal', async () => {
    const services = await renderGuidance();

    await act(async () => services.locationProvider.emitError('unavailable'));

    expect(screen.getByText(/^No GPS signal/)).toBeVisible();
  });

  it('stops on a tab that needs no position', async () => {
    const services = await renderGuidance();

    await pressControl('Settings', 'tab');

    expect(services.locationProvider.getActiveWatchCount()).toBe(0);
  });

  it('stops in the background', async () => {
    const services = await renderGuidance();

    await setForeground(services, false);

    expect(services.locationProvider.getActiveWatchCount()).toBe(0);
  });

  it('is shared by stacked screens', async () => {
    const services = await renderGuidance();

    await pressControl('Save gate');

    expect(services.locationProvider.getActiveWatchCount()).toBe(1);
  });
});
