import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { folderCycles } from './dev/lint/folder-cycles.ts';
import { layout } from './dev/lint/layout.ts';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

const NO_DEV = { group: ['**/dev/**', '@sulear/dev'], message: 'Nothing in dev/ may ship.' };
const NO_MOBILE = { group: ['@sulear/mobile'], message: 'Share it through core/.' };
const NO_MAP_BUILD = { group: ['**/map-build/**'], message: 'Only build-map runs the builders.' };
const NO_TOOLKIT_BARREL = {
  regex: '^es-toolkit(/[a-z]+)?$',
  message: 'That loads up to 200 modules. Import one function, as from es-toolkit/math/sumBy.',
};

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

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_TOOLKIT_BARREL, ...patterns] }],
  },
});

const WITHOUT_CYCLES = '{backend,core,mobile}/src/**/*.{ts,tsx}';
// They are the rule's options, so ESLint drops its cache when a cycle comes or goes.
const cycles = folderCycles(import.meta.dirname, WITHOUT_CYCLES, TESTS);

export default defineConfig(
  globalIgnores(['**/dist', '.local', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { layout },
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
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > [callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await it, or its test passes whatever the property finds.',
        },
      ],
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
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S/]', 'JSXExpressionContainer > Literal'].map(words => ({
          selector: `JSXElement[openingElement.name.name!=/Text$/] > ${words}`,
          message: 'A phone shows words only inside <Text>, though the preview lets them pass.',
        })),
      ],
    },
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
  forbid(['mobile/src/platform/**'], []),

  {
    files: ['mobile/src/**'],
    // The list of strings takes each feature's own file, so that reading them loads nothing else.
    ignores: [...TESTS, 'mobile/src/features/strings.ts'],
    rules: {
      'layout/arrows': 'error',
      'layout/through-index': 'error',
      'layout/lazy-index': 'error',
      'layout/screens-on-top': 'error',
      'layout/plain-store': 'error',
    },
  },
  { files: [WITHOUT_CYCLES], ignores: TESTS, rules: { 'layout/no-cycles': ['error', ...cycles] } },
);
