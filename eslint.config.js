import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '{server,mobile}/test/**', 'e2e/**'];

// The code that must see past one member's scope: sign-in, /me, creating a brand, answering an invitation, erasure, backup.
const systemFiles = [
  'http/guard.ts',
  'security/*',
  'backup/*',
  'features/accounts/*',
  'features/brands/own-brands.ts',
  'features/members/answers.ts',
  'features/catalog/public-photos.ts',
];

const missingFromHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'supportedValuesOf'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes, the engine on phones, lacks this.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'data/', 'demo-data/']),
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}', 'server/{demo,menu-page,tools}/**/*.ts', 'bench/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: Object.fromEntries(
      [
        'no-floating-promises',
        'await-thenable',
        'no-unsafe-assignment',
        'no-unsafe-member-access',
        'no-unsafe-return',
      ].map((rule) => [`@typescript-eslint/${rule}`, 'error']),
    ),
  },
  {
    files: ['{core,mobile}/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS lacks this number format.',
        },
      ],
      'no-restricted-imports': ['error', { patterns: ['node:*', '**/server/**'] }],
    },
  },
  {
    files: ['mobile/src/**'],
    // A touch on the chart or on a drag handle is no tap.
    ignores: ['**/tappable.tsx', '**/sales-chart.tsx', '**/order-flow-screen.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: 'Use Tappable, so that a double tap is one action.',
        },
      ],
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...tests, ...systemFiles.map((file) => `server/src/${file}`)],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/db/system'], message: 'This sees every brand. Use the request’s context.' },
            { group: ['**/mobile/**'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'mobile/*.js', 'mobile/test/setup/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
