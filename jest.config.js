/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@nkzw',
  '@react-native',
  '@shopify/flash-list',
  '@sindresorhus',
  'color',
  'escape-goat',
  'expo',
  'fractional-indexing',
  'nanoid',
  'p-timeout',
  'react-native',
  'standard-navigation',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const [transformer, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Keeps the file crawler out of .local/ and dist/.
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    transform: {
      [SOURCE_PATTERN]: [
        transformer,
        {
          ...babelOptions,
          // Selects the transforms that Metro applies for phones.
          caller: { ...babelOptions.caller, engine: 'hermes' },
          // Jest's CommonJS runtime can't evaluate import(), so Babel rewrites it to require().
          plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(paper|paper-dates|svg)/lib/commonjs/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // With a cold cache, the first test of a project also waits for Babel to transform the whole app.
  testTimeout: 300_000,
};
