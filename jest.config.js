const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin',
  'entities',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  // The default leaves one core idle, which on two cores runs every file in sequence.
  maxWorkers: '100%',
  // The property and interruption tests run hundreds of cases each.
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
