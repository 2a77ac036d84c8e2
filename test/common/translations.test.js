import { flattenObject } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { englishBundles } from '../../common/translations/en/index.js';
import { frenchBundles } from '../../common/translations/fr/index.js';

const SOURCE_DIRECTORIES = [
  'adapters',
  'auth',
  'bookings',
  'common',
  'explore',
  'functions',
  'moderation',
  'navigation',
  'places',
  'profile',
  'shortcuts',
  'social',
  'submissions',
  'widgets',
];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|many|other)$/;

const sourceText = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('node_modules'))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
).join('\n');

function listEntries(bundles) {
  return bundles.flatMap((bundle) => Object.entries(flattenObject(bundle)));
}

function findMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}

const englishTexts = new Map(listEntries(englishBundles));
const frenchTexts = new Map(listEntries(frenchBundles));
const keys = [...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));

// A template such as `categories.${category}` matches each key with any text in that segment.
const keyPatterns = findMatches(
  sourceText,
  /(?:\bt\(\s*\[?|i18nKey=\{)`(\w+\.[^`]*\$\{[^`]*)`/g,
).map((template) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '[\\w-]+')}$`));

function isKeyUsed(key) {
  if (sourceText.includes(`'${key}'`) || sourceText.includes(`"${key}"`)) return true;
  // Schemas and callables name an error by its code alone.
  if (key.startsWith('errors.')) return sourceText.includes(`'${key.slice('errors.'.length)}'`);
  return keyPatterns.some((pattern) => pattern.test(key));
}

test('English and French have the same keys', () => {
  expect([...frenchTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('no key is defined in two files', () => {
  const allKeys = listEntries(englishBundles).map(([key]) => key);

  expect(allKeys.filter((key, index) => allKeys.indexOf(key) !== index)).toEqual([]);
});

test('each French text has the placeholders of its English text', () => {
  const listPlaceholders = (text = '') =>
    findMatches(text, /\{\{(?!count)(\w+)/g)
      .sort()
      .join();

  const mismatchedKeys = [...englishTexts.keys()].filter(
    (key) => listPlaceholders(englishTexts.get(key)) !== listPlaceholders(frenchTexts.get(key)),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every key that the code names exists', () => {
  const namedKeys = findMatches(sourceText, /\bt\(\s*'([\w.-]+)'/g);

  expect(namedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key template in the code matches a key', () => {
  expect(keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every key is used', () => {
  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
