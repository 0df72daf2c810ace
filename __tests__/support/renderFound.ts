import {getDoorway} from '@gate-finder/common/gates';
import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {
  advanceTimers,
  createTestServices,
  emitFix,
  pressControl,
  renderApp,
  restartApp,
} from './renderApp';

/** Returns the fakes of a user who has accepted the terms. `httpTransport` is a fake server. */
export function createFoundServices(storedValues = {}) {
  const clock = createFakeClock();
  return createTestServices(
    {termsAcceptedAt: '2027-01-01T00:00:00.000Z', ...storedValues},
    {clock, httpTransport: createFakeServer(clock)},
  );
}

export async function renderFeed(services = createFoundServices()) {
  await renderApp(services);
  await pressControl(/^Found/, 'tab');
  return services;
}

export async function restartOnFeed(services) {
  await restartApp(services);
  await pressControl(/^Found/, 'tab');
}

export async function setOnline(services, isOnline) {
  services.httpTransport.setFault(isOnline ? null : {type: 'dropRequest'});
  await act(async () => services.networkMonitor.setConnected(isOnline));
  await advanceTimers();
}

export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

/** The accessible names of the found item cards on the screen. */
export function listCardLabels() {
  return screen
    .queryAllByLabelText(/^[\w ]+ · [\w ]+, .+ · /)
    .map(card => card.props.accessibilityLabel);
}

/** Opens the form at gate 84 and describes a blue bag. */
export async function fillFoundForm(services) {
  await pressControl('Report found item');
  await emitFix(services, getDoorway('mk-84'));
  await pressControl('Take photo');
  await pressControl('Bag', 'radio');
  await pressControl('Blue', 'radio');
}

export async function postFoundItem(services) {
  await fillFoundForm(services);
  await pressControl('Post');
}

/** Posts black shoes, which the fake server's default item matches. */
export async function postLostItem() {
  await pressControl('I lost something');
  await pressControl('Shoes', 'radio');
  await pressControl('Black', 'radio');
  await pressControl('1 hour ago', 'radio');
  await pressControl('Post');
}
