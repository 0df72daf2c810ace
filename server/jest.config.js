module.exports = {
  ...require('../jest.node.config'),
  displayName: 'server',
  testMatch: ['<rootDir>/server/__tests__/**/*.test.ts'],
};
