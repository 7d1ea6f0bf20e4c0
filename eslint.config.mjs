import confusingBrowserGlobals from 'confusing-browser-globals';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

// Top to bottom: a layer imports only those after it.
const appLayers = [
  'device',
  'shell',
  'navigation',
  'screens',
  'features',
  'ui',
  'hooks',
  'store',
  'services',
  'theme',
  'i18n',
  'lib',
];
const app = ['./src', './App.tsx', './index.ts'];
const tooling = ['./dev', './e2e', './bench', './__tests__'];
const tests = ['__tests__/**', 'e2e/**', '*/test/**', '**/*.test.ts'];

const zones = [
  ...appLayers.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: appLayers.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  { target: './App.tsx', from: './src/device' },
  { target: app, from: ['./server', './console', ...tooling] },
  { target: './server/src', from: [...app, './console', ...tooling] },
  { target: './console/src', from: [...app, './server', ...tooling] },
  { target: './contract/src', from: [...app, './server', './console', ...tooling] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.local', '.stryker-tmp', 'reports', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colors from the theme.' },
        {
          selector:
            'Property[key.name=/^(fontSize|lineHeight|gap|rowGap|columnGap|(padding|margin).*|border.*Radius)$/] > Literal[value>0]',
          message: 'Take sizes from the theme tokens.',
        },
      ],
    },
  },
  {
    // The DOM types declare globals such as `status` and `name`, which do not exist on a phone.
    files: ['src/**', 'contract/src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'localStorage',
        'sessionStorage',
        'origin',
        ...confusingBrowserGlobals,
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
