import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', '*.config.ts'];
const phoneCode = ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.ts', 'packages/**/*.ts'];
const notInHermes = (what) => ({ ...what, message: 'Hermes, the engine on phones, does not have it.' });

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', '**/android', '**/ios']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  {
    files: ['apps/mobile/**', 'dev/app/**'],
    extends: [expo],
    // The type checker and dependency-cruiser check imports, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['{apps,dev}/*/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'] } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Features add their facts, tables and routes by augmenting interfaces.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
    },
  },
  {
    files: phoneCode,
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', notInHermes({ name: 'Temporal' })],
      'no-restricted-properties': [
        'error',
        notInHermes({ property: 'toSorted' }),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) =>
          notInHermes({ object: 'Intl', property }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXOpeningElement[name.name=/^(ScrollView|FlashList|FlatList)$/]:not(:has(> JSXAttribute[name.name='keyboardShouldPersistTaps']))",
          message:
            'Set keyboardShouldPersistTaps="handled". The scanner input always has the focus, so on Android 10 the default discards every tap.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/NAME.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      // Test runners read a fixture's needs from its first parameter, which may be `{}`.
      'no-empty-pattern': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression:matches([callee.object.name='fc'][callee.property.name='assert'], [callee.name='assert'][arguments.0.callee.name='property'])",
          message: 'Await it, or the property cannot fail the test.',
        },
      ],
    },
  },
);
