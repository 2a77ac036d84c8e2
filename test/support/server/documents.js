/** Returns the document's fields, or undefined when it does not exist. */
export async function readDocument({ firestore }, path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.data();
}

/** Returns `{ id, ...fields }` for each document whose fields equal `filters`. */
export async function findDocuments({ firestore }, collectionPath, filters = {}) {
  let query = firestore.collection(collectionPath);
  for (const [fieldName, value] of Object.entries(filters)) {
    query = query.where(fieldName, '==', value);
  }
  const snapshot = await query.get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

async function readDescendants(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((child) => child.listDocuments()))).flat();
  const snapshots = await Promise.all(
    refs.map(async (ref) => [await ref.get(), ...(await readDescendants(ref))]),
  );
  return snapshots.flat();
}

/** Returns the path of every document, at any depth, whose path or content has one of `texts`. */
export async function searchDatabase({ firestore }, texts) {
  const documents = await readDescendants(firestore);
  return documents
    .filter((document) => {
      const content = document.ref.path + JSON.stringify(document.data());
      return texts.some((text) => content.includes(text));
    })
    .map((document) => document.ref.path);
}
