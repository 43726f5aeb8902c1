process.env.TZ = 'Europe/London';

/** Packages that are published without a CommonJS build. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{adapters,screens}/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/tests/support/jestSetup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    // Equals TEST_NOW in @fieldvouch/fakes.
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-03-10T09:00:00.000Z') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 120_000,
};
