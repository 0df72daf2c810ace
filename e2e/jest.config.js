module.exports = {
  ...require('../jest.node.config'),
  displayName: 'e2e',
  testMatch: ['<rootDir>/e2e/**/*.test.ts'],
};
