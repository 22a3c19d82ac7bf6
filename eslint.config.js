const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_LAYERS = ['app', 'components', 'hooks', 'contexts'];

/** Forbids `files` to import dev/, the real services, and each directory of `forbiddenLayers`. */
function restrictImports(files, forbiddenLayers, allowedLayers = []) {
  const directories = [...forbiddenLayers, 'dev', 'services/android', 'modules'].filter(
    (directory) => !allowedLayers.includes(directory),
  );
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons by subpath: the package index adds 2 MB to the bundle.',
            },
          ],
          patterns: [
            {
              regex: `^(@/|\\./|(\\.\\./)+)(${directories.join('|')})(/|$)`,
              message: 'This import breaks the dependency rules in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['android/', '**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**', 'dev/testing/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,contexts,hooks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token from constants/design.',
        },
      ],
    },
  },
  restrictImports(['index.ts'], [], ['services/android']),
  restrictImports(['RootApp.tsx', 'app/**'], []),
  restrictImports(['components/**'], ['app']),
  restrictImports(['hooks/**', 'contexts/**'], ['app', 'components']),
  restrictImports(['lib/**'], UI_LAYERS),
  restrictImports(['lib/store/**'], [...UI_LAYERS, 'lib/runtime']),
  restrictImports(['lib/engine/**'], [...UI_LAYERS, 'lib/runtime', 'lib/store', 'services']),
  restrictImports(['services/*.ts'], [...UI_LAYERS, 'lib']),
  restrictImports(['services/android/**'], UI_LAYERS, ['services/android', 'modules']),
  restrictImports(['types/**', 'constants/**'], [...UI_LAYERS, 'lib', 'services']),
]);
