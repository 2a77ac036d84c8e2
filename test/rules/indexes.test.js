import { readdirSync, readFileSync } from 'node:fs';
import { isEqual, uniqBy } from 'es-toolkit';
import { findQueries } from './findQueries.js';

// The emulator runs any query, so a missing index would fail only in production.

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];
const SKIPPED_DIRECTORIES = /^(\..*|node_modules|dev|test|android|ios|dist)$/;

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`;
    if (entry.isDirectory())
      return SKIPPED_DIRECTORIES.test(entry.name) ? [] : listSourceFiles(path);
    return path.endsWith('.js') ? [path] : [];
  });
}

/** Returns the index that `query` needs, or null when Firestore's automatic indexes serve it. */
function getRequiredIndex({ collectionGroup, queryScope, constraints }) {
  const equalities = constraints.filter(({ operator }) => EQUALITY_OPERATORS.includes(operator));
  const orderings = constraints.filter(({ order }) => order);
  const fields = uniqBy(
    [...equalities, ...orderings, ...constraints],
    ({ fieldPath }) => fieldPath,
  ).map(({ fieldPath, order = 'ASCENDING' }) => ({ fieldPath, order }));
  const isSimple = fields.length === 1 || equalities.length === constraints.length;
  return isSimple && queryScope !== 'COLLECTION_GROUP'
    ? null
    : { collectionGroup, queryScope, fields };
}

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const declaredIndexes = [
  ...indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  ),
];
const requirements = listSourceFiles('.').flatMap((path) =>
  findQueries(readFileSync(path, 'utf8'))
    .map(getRequiredIndex)
    .filter(Boolean)
    .map((index) => ({ path, index })),
);

test('every query in the app and the functions has its index', () => {
  const isDeclared = ({ index }) => declaredIndexes.some((declared) => isEqual(declared, index));
  expect(requirements.filter((requirement) => !isDeclared(requirement))).toEqual([]);
});

test('every index has a query', () => {
  const isRequired = (declared) => requirements.some(({ index }) => isEqual(declared, index));
  expect(declaredIndexes.filter((index) => !isRequired(index))).toEqual([]);
});

test.each([
  "firestore.collection('items').where('size', '>', 1).where('kind', '==', kind).get()",
  "getDocuments(client, 'items', [where('kind', 'in', kinds), orderBy('size')])",
])('derives the index of %s', (sourceCode) => {
  const fields = ['kind', 'size'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  expect(findQueries(sourceCode).map(getRequiredIndex)).toEqual([
    { collectionGroup: 'items', queryScope: 'COLLECTION', fields },
  ]);
});
