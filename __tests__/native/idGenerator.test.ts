import {NativeModules} from 'react-native';

// Jest resolves uuid's ES module build, which it cannot load. This is the same code.
jest.mock('uuid', () =>
  jest.requireActual('../../node_modules/uuid/dist/cjs-browser'),
);

it("creates a version 4 UUID from the platform's random bytes", () => {
  // The phone runs without the legacy bridge, and Hermes has no `crypto`.
  global.RN$Bridgeless = true;
  Object.defineProperty(global, 'crypto', {value: undefined, writable: true});
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xaa).toString('base64'),
  };
  const {idGenerator} = require('../../src/services/native/idGenerator');

  expect(idGenerator.createUuid()).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});
