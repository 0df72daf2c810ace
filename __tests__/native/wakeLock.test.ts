import {resetRuntime} from './support/resetRuntime';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let keepAwake;
let wakeLock;

beforeEach(() => {
  resetRuntime('android');
  keepAwake = require('@sayem314/react-native-keep-awake');
  ({wakeLock} = require('../../src/services/native/wakeLock'));
});

it('keeps the screen on when a lock is acquired', () => {
  wakeLock.acquireLock();

  expect(keepAwake.activateKeepAwake).toHaveBeenCalled();
});

it('restores the screen timeout when the last lock is released', () => {
  const releaseLock = wakeLock.acquireLock();

  releaseLock();

  expect(keepAwake.deactivateKeepAwake).toHaveBeenCalled();
});

it('keeps the screen on while another lock is held', () => {
  wakeLock.acquireLock();
  const releaseSecondLock = wakeLock.acquireLock();

  releaseSecondLock();

  expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
});
