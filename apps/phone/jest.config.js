/** Packages that ship JSX, Flow or ES modules only. */
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@scure',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    // Metro takes this from its source too. The built copy's gestures are no longer worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

// With no cache, a worker's first test also waits for Babel to compile the whole app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
