import { FieldValue } from 'firebase-admin/firestore';
import { getCommunitySignal } from '../domain/voting.js';
import { findLikelyDuplicates } from '../places/duplicateCheck.js';
import { syncDerivedField } from '../runtime/derivedFields.js';

/** Sorts after every real signal, which is from 0 to 1. */
const UNVOTED_SIGNAL = -1;

export function getReviewRef(firestore, placeId) {
  return firestore.doc(`reviewQueue/${placeId}`);
}

/**
 * Replaces `oldDecision` with `newDecision` in the tally of the pending `place` snapshot; either may
 * be undefined. It only increments, so concurrent votes do not conflict, and it creates a missing
 * entry, so a vote may precede the place's trigger. Call syncSignal after the commit.
 */
export function writeTallyChange(transaction, place, { oldDecision, newDecision }) {
  const getChange = (decision) =>
    Number(newDecision === decision) - Number(oldDecision === decision);
  transaction.set(
    getReviewRef(place.ref.firestore, place.id),
    {
      approvalCount: FieldValue.increment(getChange('approve')),
      rejectionCount: FieldValue.increment(getChange('reject')),
      voteCount: FieldValue.increment(getChange('approve') + getChange('reject')),
      submittedAt: place.get('createdAt'),
    },
    { merge: true },
  );
}

/** Updates the queue's sort key from the tally. */
export function syncSignal(firestore, placeId) {
  return syncDerivedField(
    getReviewRef(firestore, placeId),
    'signal',
    (review) => getCommunitySignal(review.data()) ?? UNVOTED_SIGNAL,
  );
}

/** Adds a place to the moderators' queue with its likely duplicates, if it is still pending. */
export async function enqueueForReview(firestore, submission) {
  const duplicates = await findLikelyDuplicates(firestore, submission);
  const duplicatePlaceIds = duplicates.map(({ id }) => id);
  await firestore.runTransaction(async (transaction) => {
    const place = await transaction.get(firestore.doc(`places/${submission.id}`));
    if (place.get('status') !== 'pending') return;
    writeTallyChange(transaction, place, {});
    transaction.update(getReviewRef(firestore, place.id), { duplicatePlaceIds });
  });
  await syncSignal(firestore, submission.id);
}
