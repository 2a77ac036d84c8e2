import { FieldValue } from 'firebase-admin/firestore';
import { getMissingPlaceCount, voteSchema } from '../domain/voting.js';
import { processMatches } from '../runtime/queries.js';
import { createRefusal } from '../runtime/refusals.js';
import { syncSignal, writeTallyChange } from './reviewQueue.js';

function checkVoteAllowed(voter, place) {
  const publishedPlaceCount = voter.get('publishedPlaceCount') ?? 0;
  if (getMissingPlaceCount(publishedPlaceCount) > 0) {
    const message = `publishedPlaceCount=${publishedPlaceCount} is below the voting threshold.`;
    throw createRefusal('permission-denied', 'notEligibleToVote', message);
  }
  if (place.get('submittedBy') === voter.id) {
    throw createRefusal('permission-denied', 'ownPlace', `The caller submitted place ${place.id}.`);
  }
  if (place.get('status') !== 'pending') {
    throw createRefusal('failed-precondition', 'votingClosed', `Place ${place.id} is not pending.`);
  }
}

export const castVote = {
  access: 'user',
  inputSchema: voteSchema,
  async handler({ firestore, userId }, { placeId, decision, reason = null }) {
    const voteRef = firestore.doc(`places/${placeId}/votes/${userId}`);
    await firestore.runTransaction(async (transaction) => {
      const [voter, place, oldVote] = await transaction.getAll(
        firestore.doc(`users/${userId}`),
        firestore.doc(`places/${placeId}`),
        voteRef,
      );
      checkVoteAllowed(voter, place);
      const createdAt = FieldValue.serverTimestamp();
      transaction.set(voteRef, { placeId, voterId: userId, decision, reason, createdAt });
      writeTallyChange(transaction, place, {
        oldDecision: oldVote.get('decision'),
        newDecision: decision,
      });
    });
    await syncSignal(firestore, placeId);
  },
};

/** Deletes a user's votes, and removes them from the tallies of pending places. */
export function deleteUserVotes({ firestore }, userId) {
  const ownVotes = firestore.collectionGroup('votes').where('voterId', '==', userId);
  return processMatches(ownVotes, async ({ ref: voteRef }) => {
    const placeRef = voteRef.parent.parent;
    await firestore.runTransaction(async (transaction) => {
      const [place, vote] = await transaction.getAll(placeRef, voteRef);
      transaction.delete(voteRef);
      if (place.get('status') === 'pending') {
        writeTallyChange(transaction, place, { oldDecision: vote.get('decision') });
      }
    });
    await syncSignal(firestore, placeRef.id);
  });
}
