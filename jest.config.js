const logicProject = {
  ...require('./jest.node.config'),
  displayName: 'logic',
  testMatch: [
    '<rootDir>/__tests__/{common,design,model,scripts,services}/**/*.test.ts',
  ],
};

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/{app,native}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.svg$': '<rootDir>/__tests__/support/svgTransformer.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify/flash-list|lucide-static))',
  ],
};

module.exports = {
  testTimeout: 60000,
  // Each worker holds a Chromium or a pool of PostgreSQL connections.
  maxWorkers: 2,
  projects: [
    logicProject,
    appProject,
    require('./server/jest.config'),
    require('./e2e/jest.config'),
  ],
};
