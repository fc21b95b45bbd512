import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'e2e/**', 'mobile/test/**'];

function restrictImports(directory, forbiddenWorkspaces, extraPatterns = []) {
  const names = forbiddenWorkspaces.join('|');
  const boundary = {
    regex: `^(@lajur/|(\\.\\./)+)(${names})(/|$)`,
    message: `${directory} must not import ${forbiddenWorkspaces.join(', ')}.`,
  };
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [boundary, ...extraPatterns] }] },
  };
}

function restrictSyntax(files, messagesBySelector) {
  const restrictions = Object.entries(messagesBySelector).map(([selector, message]) => ({
    selector,
    message,
  }));
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-syntax': ['error', ...restrictions] } };
}

export default defineConfig(
  globalIgnores([
    '**/{.expo,.next,dist,test-results}/',
    '**/*-env.d.ts',
    'mobile/{android,ios}/',
    'dev/preview/public/settings.js',
  ]),
  javascript.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{mobile,service,dev/preview}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },

  restrictImports(
    'core',
    ['mobile', 'service', 'dev', 'preview'],
    [{ regex: '^(node:|react|expo)', message: 'core runs on both the phone and the service.' }],
  ),
  restrictImports('mobile', ['service', 'dev', 'preview']),
  restrictImports('service', ['mobile', 'dev', 'preview']),

  restrictSyntax(['core/**/*.ts'], {
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]':
      'core has no clock. Take `nowMs` as a parameter.',
  }),
  restrictSyntax(['mobile/{app,components}/**/*.{ts,tsx}'], {
    'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function':
      'NativeWind drops a function `style` on native. Use an `active:` class.',
    'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]': 'Use a colour token from constants/theme.ts.',
    'JSXText[value=/[a-z]{2}/], JSXAttribute[name.name=/^(aria-label|label|title|placeholder|hint|message)$/] > Literal':
      'Text that users see comes from lib/i18n/messages.',
  }),
);
