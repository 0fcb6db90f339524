import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Imports point down: navigation, screens, then component and redux, then utils. */
function forbidImports(files, folders) {
  const regex = `^\\.{1,2}/(.*/)?(${[...folders, 'dev', 'tests'].join('|')})/`;
  const message = 'See "Layers" in docs/architecture.md.';
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const NOT_TEXT = ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"])';
const BARE_TEXT = [
  `${NOT_TEXT} > JSXText[value=/\\S|^ +$/]`,
  `${NOT_TEXT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
];

export default defineConfig(
  { ignores: ['.cache', 'ios', 'android', 'functions/lib', 'tests/fixtures'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,functions}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...BARE_TEXT.map(selector => ({
          selector,
          message: 'A browser shows text outside <Text>, but on a phone it is an error.',
        })),
      ],
    },
  },
  forbidImports('src/navigation/**', ['native']),
  forbidImports('src/screens/**', ['native', 'navigation']),
  forbidImports('src/component/**', ['native', 'navigation', 'screens', 'redux']),
  forbidImports('src/redux/**', ['native', 'navigation', 'screens', 'component']),
  forbidImports('src/utils/**', ['native', 'navigation', 'screens', 'component', 'redux']),
  forbidImports('src/utils/native/**', ['navigation', 'screens', 'component', 'redux']),
);
