import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE_DIRECTORY = 'frontend/src';
const PRESENTATION_LAYERS = ['navigation', 'theme', 'i18n'];
const BASE_LAYERS = ['api', 'services', 'domain'];
const HOUSEHOLD_DEPENDENCIES = [
  'components',
  'state',
  ...BASE_LAYERS,
  ...PRESENTATION_LAYERS,
];
const FEATURE_DEPENDENCIES = ['household', ...HOUSEHOLD_DEPENDENCIES];

/** For each directory in src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  root: ['features', ...FEATURE_DEPENDENCIES],
  household: HOUSEHOLD_DEPENDENCIES,
  components: [...BASE_LAYERS, ...PRESENTATION_LAYERS],
  state: BASE_LAYERS,
  api: ['domain'],
  services: ['domain'],
  navigation: ['api', 'domain'],
  i18n: ['api', 'domain'],
  theme: [],
  domain: [],
};

const featureDirectories = readdirSync(
  new URL(`${SOURCE_DIRECTORY}/features`, import.meta.url),
).map((name) => `features/${name}`);

function restrictImports(directory, allowedDirectories) {
  const allowedPattern = [directory, ...allowedDirectories].join('|');
  const siblingPattern = [
    ...Object.keys(ALLOWED_IMPORTS),
    'features',
    ...featureDirectories,
  ]
    .map((name) => name.replace('features/', ''))
    .join('|');
  const patterns = [
    {
      regex: `^@/(?!(${allowedPattern})/)`,
      message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
    },
    {
      regex: `^(\\.\\./)+(${siblingPattern})/`,
      message: 'Import another directory of src through "@/".',
    },
    {
      regex: '^(\\.\\./)+(dev|e2e|simulation|test)/',
      message:
        'Production code must not import dev/, e2e/, simulation/ or test/.',
    },
  ];
  if (!['root', 'services'].includes(directory)) {
    patterns.push({
      regex: '^@/services/device/',
      message: 'Get device services from useServices().',
    });
  }
  return {
    files: [`${SOURCE_DIRECTORY}/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.gen.ts',
    'backend/',
    'frontend/{.cache,android,ios,test-results}/',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['frontend/**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly' },
    },
  },
  { files: ['*.mjs'], languageOptions: { globals: { URL: 'readonly' } } },
  {
    files: ['frontend/{src,dev}/**/*.{ts,tsx}'],
    // These rules also find what the React Compiler would memoize wrongly.
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/incompatible-library': 'error',
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**`, 'frontend/index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from dev/ instead.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) =>
    restrictImports(directory, allowedDirectories),
  ),
  ...featureDirectories.map((directory) =>
    restrictImports(directory, FEATURE_DEPENDENCIES),
  ),
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['frontend/e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
);
