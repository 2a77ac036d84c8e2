import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Top to bottom. A directory imports only from the layers below its own.
const APP_LAYERS = [
  ['navigation'],
  ['profile', 'moderation'],
  ['explore', 'submissions', 'bookings', 'social', 'widgets', 'shortcuts'],
  ['places'],
  ['auth'],
  ['common'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();

const layerZones = APP_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: directory,
    from: [...APP_LAYERS.slice(0, layerIndex + 1).flat(), 'adapters', 'scripts'].filter(
      (otherDirectory) => otherDirectory !== directory,
    ),
    message: 'Import from a lower layer, navigate by route name, or call useDependencies().',
  })),
);

const importZones = [
  ...layerZones,
  {
    target: [...APP_DIRECTORIES, 'adapters'],
    from: 'functions',
    except: ['domain'],
    message: 'The app imports only functions/domain.',
  },
  {
    target: 'functions',
    from: [...APP_DIRECTORIES, 'adapters', 'scripts'],
    message: 'functions/ is deployed on its own.',
  },
  {
    target: [
      ...APP_DIRECTORIES,
      'adapters',
      'functions',
      'plugins',
      'scripts',
      'App.js',
      'index.js',
      'registerApp.js',
    ],
    from: ['dev', 'test'],
    message: 'A release works with dev/ and test/ deleted.',
  },
];

// Metro does not tree-shake, so each of these entry points would add its whole package.
const oversizedImports = [
  { name: 'firebase/firestore', message: 'Import firebase/firestore/lite.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<locale>.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
  {
    name: '@expo-google-fonts/plus-jakarta-sans',
    message: 'Import one weight, as in /400Regular.',
  },
];

export default defineConfig([
  globalIgnores(['.output', '**/.expo', '**/dist', 'android', 'ios']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      complexity: ['error', 10],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: [...APP_DIRECTORIES, 'adapters'].map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { paths: oversizedImports }] },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/{screens,components,hooks}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: oversizedImports,
          patterns: [{ regex: '^firebase/', message: 'Only services import the Firebase SDK.' }],
        },
      ],
    },
  },
  {
    files: ['{dev,functions,plugins,scripts,test}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['**/*.spec.js'],
    languageOptions: { globals: globals.jest },
  },
]);
