import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readFileSync, readdirSync } from 'node:fs';
import { CATEGORIES } from '../../functions/domain/place.js';

const SOURCE_DIRECTORY = new URL('../../shortcuts/ios/', import.meta.url);
const SWIFT_FILE_NAMES = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'));

const readSource = (fileName) => readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8');
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

function findSyntaxErrors(source) {
  const errorNodes = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'ERROR' } });
  return errorNodes.map((node) => node.text());
}

beforeAll(() => registerDynamicLanguage({ swift }));

test('the parser reports invalid Swift', () => {
  expect(findSyntaxErrors('struct Town { let = }')).not.toEqual([]);
});

test.each(SWIFT_FILE_NAMES)('%s parses', (fileName) => {
  expect(findSyntaxErrors(readSource(fileName))).toEqual([]);
});

test('the intents link to categories that the guide has', () => {
  const categories = listMatches(readSource('FindPlacesIntents.swift'), /"category": "(\w+)"/g);

  expect(categories.filter((category) => CATEGORIES.includes(category))).toEqual([
    'restaurant',
    'accommodation',
    'activity',
  ]);
});

test.each(['en', 'fr'])('every phrase has a version in %s that names the app', (language) => {
  const phrases = listMatches(
    readSource('WendwellShortcuts.swift'),
    /"([^"\n]*applicationName\))"/g,
  );
  const expectedKeys = phrases.map((phrase) => phrase.replace(/\\\([\\.$]+(\w+)\)/g, '$${$1}'));

  const strings = readSource(`${language}.lproj/AppShortcuts.strings`);

  expect(expectedKeys).toHaveLength(7);
  expect(listMatches(strings, /^"(.+)" = ".*\$\{applicationName\}.*";$/gm)).toEqual(expectedKeys);
});
