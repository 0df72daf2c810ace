module.exports = {
  ...require('../jest.node.config'),
  displayName: 'server',
  testMatch: ['<rootDir>/server/__tests__/**/*.test.ts'],
  // These packages ship only ES modules.
  transformIgnorePatterns: ['node_modules/(?!(jose|@peculiar|asn1js)/)'],
};
