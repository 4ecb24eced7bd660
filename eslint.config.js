const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NON_SHIPPED_IMPORTS = {
  group: ['@/dev/*', '@/test/*', '@/scripts/*'],
  message: 'Shipped code must not import dev/, test/ or scripts/.',
};
const ROUTE_IMPORTS = { group: ['@/app/*'], message: 'Only the router imports app/.' };
const FEATURE_INTERNAL_IMPORTS = {
  group: ['@/features/*/*'],
  message: 'Import another feature through its index.ts.',
};
const FEATURE_IMPORTS = { group: ['@/features/*'], message: 'shared/ must not import features/.' };
const DEVICE_ADAPTER_IMPORTS = {
  group: ['@/shared/services/device/*'],
  message: 'Only an entry point imports device adapters. Use the Services object.',
};
const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by path. The package root bundles every icon.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_ROOT_IMPORT], patterns: [NON_SHIPPED_IMPORTS, ROUTE_IMPORTS, ...patterns] },
      ],
    },
  };
}

/** Files that run on the UI thread, where a function without the directive cannot be called. */
const WORKLET_FILES = ['features/*/worklets/**/*.ts'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{features,shared}/**/*.{ts,tsx}'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  restrictImports(['index.tsx', 'App.tsx'], [FEATURE_INTERNAL_IMPORTS]),
  restrictImports(
    ['{app,features}/**/*.{ts,tsx}'],
    [FEATURE_INTERNAL_IMPORTS, DEVICE_ADAPTER_IMPORTS],
  ),
  restrictImports(['{shared,targets,modules}/**/*.{ts,tsx}'], [FEATURE_IMPORTS]),
  {
    files: WORKLET_FILES,
    rules: {
      // The worklets plugin turns each function into a constant that captures at definition.
      '@typescript-eslint/no-use-before-define': [
        'error',
        { typedefs: false, ignoreTypeReferences: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program:not([body.0.directive="worklet"])',
          message: "A file in worklets/ must start with the 'worklet' directive.",
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|@shopify/react-native-skia$|@/assets/art/.*\\.json$)',
              allowTypeImports: true,
              message: 'A worklet file imports only worklet files, Skia, atlas data and types.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './features/*/worklets/**',
              from: './features/**',
              except: ['**/worklets/**', '**/types.ts'],
              message: 'A worklet file imports only worklet files, Skia, atlas data and types.',
            },
          ],
        },
      ],
    },
  },
]);
