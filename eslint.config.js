import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/expo-env.d.ts', 'apps/phone/{android,ios}']),
  { files: ['apps/phone/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['apps/phone/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/{src,scripts,bench,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbidImports(
    ['packages/core/src/**'],
    ['node:*', 'react', 'react-*', 'expo*', '@/*', '**/apps/**'],
    'The core is plain TypeScript: it knows no app, no React and no Node.',
  ),
  forbidImports(['apps/phone/src/**'], ['**/companion/**', 'node:*'], 'The apps share only the core.'),
  forbidImports(['apps/companion/src/**'], ['**/phone/**', '@/*'], 'The apps share only the core.'),
);
