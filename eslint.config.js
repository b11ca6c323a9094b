const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@(dev|test)/|/(dev|test)/',
  message: 'Production code must not import development or test code.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import one module by its path: the package root adds megabytes to the bundle.',
};
const FEATURE_IMPORTS = {
  regex: '^@/features/',
  message: 'Shared code must not import a feature.',
};
const PRESENTATION_IMPORTS = {
  regex: '/presentation/|^@/components/',
  message: 'Data and domain code must not import presentation code.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|axios|@react-native|@tanstack|@/store/|@/services/)|/data/',
  allowTypeImports: true,
  message: 'Domain code is pure: no React, Expo, HTTP or storage.',
};
const HTTP_IMPORTS = {
  regex: '^axios$|^@/api/generated/(sdk|client)',
  message: 'Presentation code calls the server through a repository in data/.',
};
const NATIVE_IMPORTS = {
  regex: '/services/native/',
  message: 'Get a device service from useServices().',
};

function restrictImports(files, ...patterns) {
  const commonPatterns = [DEVELOPMENT_IMPORTS, BARREL_IMPORTS, NATIVE_IMPORTS];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...commonPatterns, ...patterns] },
      ],
    },
  };
}

const message = 'Hermes does not implement this.';
const HERMES_GAPS = [
  ...['toSorted', 'groupBy'].map((property) => ({ property, message })),
  ...[
    'DisplayNames',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message })),
  { object: 'crypto', property: 'randomUUID', message },
];

module.exports = defineConfig([
  {
    ignores: [
      'build/',
      'dev/preview/dist/',
      'server/',
      'src/api/generated/',
      'assets/generated/',
      '**/.expo/',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,assets,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.basic.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      // It predates the `role` and `aria-label` props; Touchable's type requires both instead.
      'react-native-a11y/has-valid-accessibility-descriptors': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}']),
  restrictImports(
    ['src/{api,components,forms,hooks,navigation,services,store,theme,utils}/**/*.{ts,tsx}'],
    FEATURE_IMPORTS,
  ),
  restrictImports(['src/features/*/presentation/**/*.{ts,tsx}'], HTTP_IMPORTS),
  restrictImports(['src/features/*/data/**/*.ts'], PRESENTATION_IMPORTS),
  restrictImports(['src/features/*/domain/**/*.ts'], PRESENTATION_IMPORTS, FRAMEWORK_IMPORTS),
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
