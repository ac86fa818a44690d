const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const { hermesRules, hermesSyntaxRestrictions } = require('./scripts/eslint/hermesRules');
const { layerConfigs } = require('./scripts/eslint/layerConfigs');

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const colorRestriction = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colour literals belong in src/theme/, or in src/epub/ for the book.',
};

module.exports = defineConfig(
  { ignores: ['android/', 'ios/', 'output/', 'vendor/', 'src/page/generated/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strict],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'src/page/tsconfig.json',
          'tsconfig.tools.json',
          'test/tsconfig.json',
        ],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'test/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,mts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...hermesRules,
      'no-restricted-syntax': ['error', ...hermesSyntaxRestrictions, colorRestriction],
    },
  },
  {
    files: ['src/{theme,epub}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...hermesSyntaxRestrictions] },
  },
  layerConfigs,
);
