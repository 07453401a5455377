const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** From the top down: a folder may import its own floor and those below it. */
const FLOORS = [
  ['app'],
  ['features'],
  ['providers', 'hooks', 'stores', 'components'],
  ['jobs'],
  ['repositories'],
  ['services'],
  ['reader'],
  ['domain', 'theme', 'constants'],
];
const APP_FOLDERS = FLOORS.flat();
const OUTSIDE_APP = ['server', 'scripts', 'tests', 'bench'];
const PLATFORM = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

const forbid = (folder, folders, packages = []) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [
          {
            regex: `^@/(${folders.join('|')})(/|$)`,
            message: 'Imports run downward only: see docs/architecture.md.',
          },
          {
            regex: '^\\.\\./',
            message: 'Use the @/ alias, so that the direction of imports can be checked.',
          },
          ...(packages.length ? [{ group: packages, message: `${folder}/ is plain TypeScript.` }] : []),
        ],
      },
    ],
  },
});
const above = (folder) => [
  ...FLOORS.slice(
    0,
    FLOORS.findIndex((floor) => floor.includes(folder)),
  ).flat(),
  ...OUTSIDE_APP,
];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'public/engines',
      'assets/generated',
      '.expo',
      '.cache',
      'ios',
      'android',
      'test-results',
    ],
  },
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and understands package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...APP_FOLDERS.map((folder) => forbid(folder, above(folder))),
  forbid('jobs', above('jobs'), PLATFORM),
  forbid('repositories', above('repositories'), PLATFORM),
  forbid('domain', [...above('domain'), 'theme', 'constants'], [...PLATFORM, 'node:*']),
  forbid(
    'server',
    [...APP_FOLDERS.filter((folder) => folder !== 'domain'), 'scripts', 'tests', 'bench'],
    PLATFORM,
  ),
  {
    files: ['*.js', '**/*.mjs', 'tests/**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly', Buffer: 'readonly', jest: 'readonly' },
    },
  },
]);
