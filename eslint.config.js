const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

// A directory may import from its own layer and from the layers listed after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['services'],
  ['lib'],
  ['config', 'types', 'i18n'],
];
const toSourcePath = (directory) => `./src/${directory}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', 'test-results', 'playwright-report'] },
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // tsc already checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,phone}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.tsx'], from: ['./phone', './dev'] },
            { target: ['./phone', './index.ts'], from: './dev' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks this method." },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[^ \\n]|^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message: 'Literal text is untranslated, and is an error on phones outside a Text view.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a token from src/config/colors.ts.',
        },
      ],
    },
  },
  { files: ['src/config/colors.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/{lib,services}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo)', message: 'Keep this layer device-independent.' }],
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,hooks,context}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'Dimensions'],
          message: 'Use useDialog, Overlay or useWindowDimensions.',
        },
      ],
    },
  },
]);
