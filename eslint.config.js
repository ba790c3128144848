const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**'];

const folder = (names, message) => ({ regex: `^\\.\\.?/(.*/)?(${names})(/|$)`, message });
const noDev = folder('dev|bench|e2e|__tests__', 'Nothing that ships may import dev code.');
const noServer = folder('functions', 'The phone and the server share only domain/.');
const noPhone = folder('src', 'The phone and the server share only domain/.');
const noScreens = folder(
  'screens|upkeep|components|navigation|hooks|context',
  'Imports run from screens to sync, store, api and domain.',
);
const wholeIconSet = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>.',
};

const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { paths: [wholeIconSet], patterns: [noDev, ...patterns] }],
  },
});

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', '**/lib/', '.dev-data/'] },
  ...reactNative,
  { rules: { curly: 'off', 'no-empty': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },

  layer(['index.js', 'App.tsx', 'src/**'], noServer),
  layer(['src/{screens,upkeep,components,navigation,hooks,context}/**'], noServer, {
    regex: '^firebase/',
    message: 'Firebase calls belong in src/api.',
  }),
  layer(['src/{sync,background}/**'], noServer, noScreens),
  layer(
    ['src/store/**'],
    noServer,
    noScreens,
    folder('sync|api', 'The store knows nothing of the network.'),
  ),
  layer(
    ['src/api/**'],
    noServer,
    noScreens,
    folder('sync|store', 'The api knows nothing of the store.'),
  ),
  layer(['functions/src/**'], noPhone),
  layer(['functions/src/sequences/**'], noPhone, {
    regex: '^\\.\\./integrations/',
    message: 'Integrations import sequences, and not the other way round.',
  }),
  layer(['domain/**'], folder('src|functions', 'domain/ imports no other layer.'), {
    regex: '^(react|firebase|node:)',
    message: 'domain/ is pure.',
  }),
];
