export const PAGE_SIZE = 250;

/** Yields the query's documents in arrays of at most PAGE_SIZE. */
export async function* readPages(query) {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Calls `addWrites(batch, document)` for each match, and commits one batch per page. */
export async function writeMatches(query, addWrites) {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    documents.forEach((document) => addWrites(batch, document));
    await batch.commit();
  }
}

export function deleteMatches(query) {
  return writeMatches(query, (batch, document) => batch.delete(document.ref));
}

export function updateMatches(query, fields) {
  return writeMatches(query, (batch, document) => batch.update(document.ref, fields));
}

/** Awaits `processDocument(document)` for each match, one at a time. */
export async function processMatches(query, processDocument) {
  for await (const documents of readPages(query)) {
    for (const document of documents) await processDocument(document);
  }
}

export async function hasMatch(query) {
  const matches = await query.select().limit(1).get();
  return !matches.empty;
}
