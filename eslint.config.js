const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|scripts)/',
  message: 'The app must not import dev/, test/ or scripts/.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-|zustand|node:)',
  message: 'The engine is pure TypeScript: no React, Expo or Node.',
};

/** Imports run one way: screens, components, stores, services, engine. */
function restrictImports(files, higherLayers, ...otherPatterns) {
  const layerPatterns = higherLayers.map((layer) => ({
    regex: `^(@/|(\\.\\./)+)${layer}/`,
    message: `This layer must not import ${layer}/.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...layerPatterns, ...otherPatterns] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject a service instead.' }],
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Read settings in app.config.ts.' },
        ...['toSorted', 'toReversed'].map((property) => ({ property, message: 'Hermes lacks this method.' })),
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['data', '.cache', '**/dist', '**/.expo', 'dev/generated', 'android', 'ios', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // The asset tables exist only after `npm run data`.
  { rules: { 'import/no-unresolved': ['error', { ignore: ['/data/bundle/', '/generated/'] }] } },
  { files: ['app/**', 'src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  restrictImports(['app/**', 'src/**', 'index.ts'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], ['app']),
  restrictImports(['src/store/**'], ['app', 'components', 'hooks']),
  restrictImports(['src/services/**'], ['app', 'components', 'hooks', 'store']),
  restrictImports(['src/engine/**'], ['app', 'components', 'hooks', 'store', 'services'], PLATFORM_IMPORTS),
]);
