/**
 * Simulates a new JavaScript runtime on `platform`. A later `require` evaluates
 * the adapter, and the factory of each mocked library, again.
 */
export function resetRuntime(platform: 'android' | 'ios') {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
}
