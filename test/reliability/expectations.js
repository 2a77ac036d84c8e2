import { findDocuments, readDocument } from '../support/server/documents.js';
import { getStackContext } from '../support/server/serverContext.js';

export async function expectDocument(path, fields) {
  expect(await readDocument(getStackContext(), path)).toMatchObject(fields);
}

export async function expectCount(collectionPath, filters, expectedCount) {
  expect(await findDocuments(getStackContext(), collectionPath, filters)).toHaveLength(
    expectedCount,
  );
}
