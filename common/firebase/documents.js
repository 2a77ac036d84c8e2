import {
  collection,
  deleteDoc,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
} from 'firebase/firestore/lite';
import { withTimeout } from './withTimeout.js';

const DEFAULT_PAGE_SIZE = 20;

/** Replaces each Timestamp in `value` with epoch milliseconds, so that it can be stored as JSON. */
function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

function convertSnapshot(snapshot) {
  return { ...convertTimestamps(snapshot.data()), id: snapshot.id };
}

/** `source` is a collection path, or a Query such as a collection group. */
function buildQuery({ firestore }, source, constraints) {
  return query(typeof source === 'string' ? collection(firestore, source) : source, ...constraints);
}

/** Resolves to `{ id, ...fields }`, or to null when the document at `path` does not exist. */
export async function getDocument({ firestore }, path, { timeoutMs } = {}) {
  const snapshot = await withTimeout(getDoc(doc(firestore, path)), timeoutMs);
  return snapshot.exists() ? convertSnapshot(snapshot) : null;
}

export async function getDocuments(firebaseClient, source, constraints = []) {
  const { docs } = await withTimeout(getDocs(buildQuery(firebaseClient, source, constraints)));
  return docs.map(convertSnapshot);
}

/** Resolves to `{ items, nextCursor }`. `nextCursor` is null on the last page. */
export async function getDocumentPage(
  firebaseClient,
  source,
  constraints,
  { cursor = null, pageSize = DEFAULT_PAGE_SIZE } = {},
) {
  const pageConstraints = [
    ...constraints,
    ...(cursor ? [startAfter(cursor)] : []),
    limit(pageSize),
  ];
  const { docs } = await withTimeout(getDocs(buildQuery(firebaseClient, source, pageConstraints)));
  return {
    items: docs.map(convertSnapshot),
    nextCursor: docs.length === pageSize ? docs.at(-1) : null,
  };
}

export async function countDocuments(firebaseClient, source, constraints = []) {
  const snapshot = await withTimeout(getCount(buildQuery(firebaseClient, source, constraints)));
  return snapshot.data().count;
}

export function setDocument({ firestore }, path, fields, options = {}) {
  return withTimeout(setDoc(doc(firestore, path), fields, options));
}

export function updateDocument({ firestore }, path, fields) {
  return withTimeout(updateDoc(doc(firestore, path), fields));
}

export function deleteDocument({ firestore }, path) {
  return withTimeout(deleteDoc(doc(firestore, path)));
}
