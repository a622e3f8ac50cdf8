const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that publish ES modules only, which Jest must transform. */
const ESM_PACKAGES = [
  '@mapbox',
  'cheap-ruler',
  'd3-[a-z]+',
  'delaunator',
  'flatbush',
  'flatqueue',
  'geodesy',
  'internmap',
  'is-network-error',
  'kdbush',
  'lineclip',
  'p-limit',
  'p-retry',
  'pbf',
  'polylabel',
  'robust-predicates',
  'suncalc',
  'tinyqueue',
  'yocto-queue',
].join('|');

const sharedConfig = {
  roots: ['app', 'src', 'scripts', 'dev', 'plugins', 'test'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Components and phone adapters need the React Native environment; all other tests run on plain Node. */
const NATIVE_TEST_PATTERNS = ['\\.test\\.tsx$', '/src/services/device/.*\\.test\\.ts$'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      // Global look-ups are slow in Jest's sandbox, and the engine calls Math in its hot loops.
      sandboxInjectedGlobals: ['Math'],
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TEST_PATTERNS],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: NATIVE_TEST_PATTERNS,
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeTests.ts'],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    },
  ],
};
