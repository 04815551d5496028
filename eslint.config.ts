import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The app's folders from top to bottom. A folder imports only from its own row and those below. */
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['sync'],
  ['api'],
  ['theme', 'utils', 'config', 'locales', 'platform'],
].map((row) => row.map((folder) => `app/src/${folder}`));

const zones = [
  { target: 'core', from: ['app', 'server'] },
  { target: 'app', from: ['server'] },
  { target: 'server', from: ['app'] },
].map((zone) => ({ ...zone, message: 'Imports run app -> core <- server.' }));

const layerZones = APP_LAYERS.slice(1).map((target, row) => ({
  target,
  from: APP_LAYERS.slice(0, row + 1).flat(),
  message: 'Imports run screens -> components -> hooks -> stores -> sync -> api -> the rest.',
}));

const testingZone = {
  target: ['app/src', 'server/src'],
  from: ['app/testing', 'server/testing', 'e2e'],
  message: 'Stand-ins stay out of the product.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'data/', 'app/{ios,android}/']),
  globalIgnores(['test-results/', 'playwright-report/']),
  expo,
  tseslint.configs.recommended.map(({ plugins: _registeredByExpo, ...config }) => ({
    ...config,
    files: ['**/*.{ts,tsx}'],
  })),
  {
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
    rules: {
      // The compiler checks these, and they parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // A schema and its inferred type may share a name; the compiler refuses real clashes.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,core,server}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...zones, ...layerZones, testingZone] },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^zod(/|$)', message: 'It weighs 109 kB: import types from core.' }],
        },
      ],
    },
  },
  // Jest's mock factories are hoisted above imports, so they have to use require.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    // Outside the app there is neither React nor Metro.
    ignores: ['app/**'],
    rules: {
      // Playwright reads a fixture's needs from its first parameter, even if it has none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'no-restricted-imports': ['error', { patterns: ['@meeting/app'] }],
    },
  },
);
