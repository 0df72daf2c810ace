import NetInfo from '@react-native-community/netinfo';
import {networkMonitor} from '../../src/services/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability request to a third party', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});
