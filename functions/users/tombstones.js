/** A tombstone marks a deleted account for as long as its ID tokens may still be valid. */
export function getTombstoneRef(firestore, userId) {
  return firestore.doc(`deletedUsers/${userId}`);
}
