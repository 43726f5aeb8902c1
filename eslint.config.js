import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', 'e2e/**'];

/** Each layer may import only the layers after it. `adapters` is covered by its own zones. */
const MOBILE_LAYERS = [
  'app',
  'components',
  'hooks',
  'config',
  'stores',
  'services',
  'database',
].map((layer) => `./mobile/${layer}`);

const IMPORT_ZONES = [
  { target: './domain', from: ['./server', './mobile', './dev'] },
  { target: './server', from: ['./mobile', './dev'] },
  { target: './mobile', from: ['./server', './dev'] },
  { target: './dev/fakes', from: ['./server', './mobile', './dev/server', './dev/preview'] },
  { target: MOBILE_LAYERS, from: './mobile/adapters', except: ['./types'] },
  ...MOBILE_LAYERS.slice(1).map((target, index) => ({
    target,
    from: MOBILE_LAYERS.slice(0, index + 1),
  })),
];

const DEVICE_MODULES = {
  regex:
    '^(expo-(background-task|camera|crypto|file-system|haptics|image-manipulator|intent-launcher|location|notifications|secure-store|sharing|sqlite|task-manager)|@react-native-community/|react-native-(signature-canvas|webview))',
  message: 'Import device modules only in mobile/adapters.',
};
const REACT_MODULES = {
  regex: '^(react$|react-native|@react-|expo|@expo|@tanstack|zustand)',
  message: 'This layer must run without React and native modules.',
};
const MODULES_BANNED_ON_PHONE = [
  {
    regex: '^(node:|@date-fns/tz)',
    message: 'Hermes has no Node modules and no time zone arithmetic.',
  },
  {
    regex: '^date-fns$',
    message: 'Import from date-fns/<function>, or Metro bundles every function.',
  },
];

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '**/test-results',
    'mobile/{android,ios}',
  ]),
  expoConfig,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      // Parsing the exports of dependencies is slow, and tsc checks them.
      'import/ignore': ['node_modules'],
    },
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/drizzle.config.ts'],
    extends: [typescriptConfigs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // checkThenables reports a drizzle write that lacks .run() or await.
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          checkThenables: true,
          allowForKnownSafePromises: [
            { from: 'package', package: 'fastify', name: ['FastifyInstance', 'FastifyReply'] },
          ],
        },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wasm)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    name: 'code that the phone runs',
    files: ['mobile/**/*.{ts,tsx}', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
      'no-restricted-imports': ['error', { patterns: MODULES_BANNED_ON_PHONE }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name="toSorted"], MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          message: 'Hermes lacks toSorted and groupBy.',
        },
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          message: 'Hermes lacks this Intl member.',
        },
        {
          selector:
            'CallExpression:matches([callee.name="runTransaction"], [callee.property.name="transaction"]) > :function[async=true]',
          message: 'An async SQLite transaction callback commits at its first await.',
        },
      ],
    },
  },
  {
    files: ['mobile/{app,components,hooks,config,constants,stores}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...MODULES_BANNED_ON_PHONE, DEVICE_MODULES] },
      ],
    },
  },
  {
    files: ['mobile/{services,database}/**/*.ts', 'domain/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...MODULES_BANNED_ON_PHONE, REACT_MODULES] }],
    },
  },
]);
