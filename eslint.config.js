const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const outsideTheApp = { regex: '(^|/)(dev|test|bench|scripts)/', message: 'The app ships without this folder.' };
const frameworks = { regex: '^(react|expo|redux|@react|@expo|@reduxjs|node:)', message: 'The engine is pure.' };
const layers = (...names) => ({ regex: `^(\\.\\./)+(${names.join('|')})/`, message: 'This layer is above.' });
const arithmetic = { regex: '^decimal\\.js$|/units/arithmetic$', message: 'Components do no arithmetic.' };
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns: [outsideTheApp, ...patterns] }] });

const network = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((member) => ({ ...member, message: 'Hermes lacks it.' }));
const iteratorHelper = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > ' +
    'CallExpression.object:matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])',
  message: 'Hermes lacks iterator helpers: spread the iterator into an array first.',
};

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  // tsc checks this, and allows a class-like pair of a value and a type.
  { rules: { '@typescript-eslint/no-redeclare': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      ...forbid(),
      'no-restricted-globals': ['error', ...network],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', iteratorHelper],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    rules: {
      ...forbid(frameworks, layers('components', 'store', 'services', 'i18n')),
      'no-restricted-globals': ['error', ...network, 'Date', 'performance', 'setTimeout', 'Intl'],
    },
  },
  { files: ['src/{store,services,content,i18n}/**/*.{ts,tsx}'], rules: forbid(layers('components')) },
  { files: ['src/components/**/*.{ts,tsx}'], rules: forbid(arithmetic) },
  {
    files: ['src/components/navigation/Navigator.tsx', 'bench/screen/page/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
