// Screens and native calls, under each phone platform's preset. Tests ending in .ts run in Vitest.
const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
];

const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          configFile: `${__dirname}/babel.config.js`,
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
    moduleNameMapper: { ...preset.moduleNameMapper, '\\.css$': '<rootDir>/test/noStyles.js' },
    setupFilesAfterEnv: ['<rootDir>/test/nativeModules.js'],
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/setUp.js',
  globalTeardown: '<rootDir>/test/tearDown.js',
  // On a cold cache the first test that opens a page waits for Babel to compile the whole app.
  testTimeout: 300_000,
};
