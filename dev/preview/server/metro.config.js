const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../../metro.config');

module.exports = mergeConfig(appConfig, {
  // Leaves cores for Chromium and the API during a test run.
  maxWorkers: 2,
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  // A browser needs neither React Native's polyfills nor its native start-up.
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
});
