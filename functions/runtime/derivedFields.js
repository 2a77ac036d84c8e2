import { isDeepStrictEqual } from 'node:util';

const GRPC_NOT_FOUND = 5;

/** Updates a document that may have been deleted since it was read. */
export async function updateIfExists(documentRef, fields) {
  try {
    await documentRef.update(fields);
  } catch (error) {
    if (error.code !== GRPC_NOT_FOUND) throw error;
  }
}

/**
 * Writes `computeValue(snapshot)` to `fieldName` until a fresh read agrees with it. Each writer
 * checks again after its write, so the last of any number of concurrent writers leaves the right
 * value, and none holds a lock.
 */
export async function syncDerivedField(documentRef, fieldName, computeValue) {
  const snapshot = await documentRef.get();
  if (!snapshot.exists) return;
  const value = await computeValue(snapshot);
  if (isDeepStrictEqual(snapshot.get(fieldName), value)) return;
  await updateIfExists(documentRef, { [fieldName]: value });
  await syncDerivedField(documentRef, fieldName, computeValue);
}

/** Sets `fieldName` to the number of documents that match `query`. */
export function syncCount(documentRef, fieldName, query) {
  return syncDerivedField(documentRef, fieldName, async () => {
    const aggregate = await query.count().get();
    return aggregate.data().count;
  });
}
