import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

const NO_DEV = { group: ['**/dev/**', '@sulear/dev'], message: 'Nothing in dev/ may ship.' };
const NO_MOBILE = { group: ['@sulear/mobile'], message: 'Share it through core/.' };
const NO_MAP_BUILD = { group: ['**/map-build/**'], message: 'Only build-map runs the builders.' };

const NATIVE_MODULES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    '@react-native-documents/picker',
    '@react-native-picker/picker',
    '@sentry/react-native',
    'maplibre-gl',
    'react-native-config',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-share',
  ],
  allowTypeImports: true,
  message: 'Native modules are used through src/platform/.',
};

const layersAbove = (...folders) => ({
  group: folders.map(folder => `**/${folder}/**`),
  message: 'Imports point down: screens -> stores -> db, jobs -> api, platform.',
});

const forbid = (files, patterns, except = []) => ({
  files,
  ignores: [...TESTS, ...except],
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
});

const VIEWS = ['screens', 'components', 'navigation'];

export default defineConfig(
  globalIgnores(['**/dist', '.local', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/src/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  forbid(
    ['core/src/**'],
    [{ group: ['node:*', 'react', 'react-*', '@sulear/*'], message: 'core/ is plain TypeScript.' }],
  ),
  forbid(['backend/src/**'], [NO_MOBILE, NO_MAP_BUILD]),
  forbid(['backend/src/cli/build-map.command.ts'], [NO_MOBILE]),
  forbid(
    ['backend/src/**/*.controller.ts'],
    [
      NO_MAP_BUILD,
      { group: ['pg', '*.repository.ts', '**/database/**'], message: 'Controllers call services.' },
    ],
  ),
  forbid(['mobile/src/**'], [NATIVE_MODULES]),
  forbid(
    [`mobile/src/{${VIEWS}}/**`],
    [
      NATIVE_MODULES,
      {
        group: ['**/db/**', '**/jobs/**', '**/api/**'],
        allowTypeImports: true,
        message: 'Screens read stores and call their actions.',
      },
    ],
  ),
  forbid(['mobile/src/stores/**'], [NATIVE_MODULES, layersAbove(...VIEWS)]),
  forbid(['mobile/src/jobs/**'], [NATIVE_MODULES, layersAbove(...VIEWS, 'stores')]),
  forbid(['mobile/src/{db,api}/**'], [NATIVE_MODULES, layersAbove(...VIEWS, 'stores', 'jobs')]),
  forbid(['mobile/src/platform/**'], [layersAbove(...VIEWS, 'stores', 'jobs', 'db', 'api')]),
);
