import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const DIRECTORIES = ['core', 'client', 'server', 'phone', 'console', 'dev', 'test', 'bench'];
const NODE_MODULES = '^node:';
const UI_MODULES = '^(react|expo)';
const PLATFORM_MODULES = '^(react-|expo)';
const SHARED_HOOK_FILES = ['client/src/react/**', 'client/src/*/hooks.ts'];

/** Restricts `directory` to imports from itself, `dependencies`, and packages outside `bannedPackages`. */
function restrictImports(directory, dependencies, bannedPackages = []) {
  const banned = DIRECTORIES.filter((name) => name !== directory && !dependencies.includes(name)).join('|');
  const patterns = [`^@safety/(${banned})(/|$)`, `^(\\.\\./)+(${banned})/`, ...bannedPackages].map(
    (regex) => ({
      regex,
      message: `${directory}/ must not depend on this module. See docs/developers/architecture.md.`,
    }),
  );
  return { files: [`${directory}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const TEXT_OUTSIDE_TEXT = {
  selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/^ +$|\\S/], JSXExpressionContainer[expression.type='Literal'])`,
  message: 'React Native throws on a string, even a space, outside a Text element.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'data/', 'phone/ios/', 'phone/android/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['phone/**', 'console/**', 'dev/phone/**', ...SHARED_HOOK_FILES],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['core/**', 'client/**', 'phone/**'],
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES] },
  },
  { files: ['phone/**'], rules: { 'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT] } },
  restrictImports('core', [], [NODE_MODULES, UI_MODULES]),
  restrictImports('client', ['core'], [NODE_MODULES, UI_MODULES]),
  { ...restrictImports('client', ['core'], [NODE_MODULES, PLATFORM_MODULES]), files: SHARED_HOOK_FILES },
  restrictImports('server', ['core'], [UI_MODULES]),
  restrictImports('phone', ['core', 'client'], [NODE_MODULES]),
  restrictImports('console', ['core', 'client'], [NODE_MODULES]),
  restrictImports('dev', ['core', 'client', 'server', 'phone', 'console']),
  {
    files: ['test/**', '**/*.{js,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
