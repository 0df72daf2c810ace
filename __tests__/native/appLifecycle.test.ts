import {AppState} from 'react-native';
import RNRestart from 'react-native-restart';
import {appLifecycle} from '../../src/services/native/appLifecycle';

jest.mock('react-native-restart', () => ({restart: jest.fn()}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps state %s to isForeground=%s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expected);
});

it('notifies only when the foreground state changes', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state =>
    emitState(state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('delays the restart so that the layout direction is written first', () => {
  appLifecycle.restartApp();
  expect(RNRestart.restart).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(RNRestart.restart).toHaveBeenCalledWith('restartApp');
});
