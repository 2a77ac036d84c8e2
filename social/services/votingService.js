import { collectionGroup, orderBy, where } from 'firebase/firestore/lite';
import { callFunction } from '../../common/firebase/callFunction';
import { getDocumentPage, getDocuments } from '../../common/firebase/documents';
import { fetchPlace } from '../../places/services/placeService';

export const votingKeys = {
  queue: (userId) => ['voting', userId, 'queue'],
  ownVotes: (userId) => ['voting', userId, 'ownVotes'],
};

async function findVotedPlaceIds(firebaseClient, userId, placeIds) {
  if (placeIds.length === 0) return [];
  const votes = await getDocuments(
    firebaseClient,
    collectionGroup(firebaseClient.firestore, 'votes'),
    [where('voterId', '==', userId), where('placeId', 'in', placeIds)],
  );
  return votes.map((vote) => vote.placeId);
}

/** Resolves to other users' pending places that `userId` has not voted on, oldest first. */
export async function getUnvotedPlacePage(firebaseClient, userId, cursor) {
  const constraints = [where('status', '==', 'pending'), orderBy('createdAt')];
  const { items, nextCursor } = await getDocumentPage(firebaseClient, 'places', constraints, {
    cursor,
  });
  const places = items.filter((place) => place.submittedBy !== userId);
  const votedPlaceIds = await findVotedPlaceIds(
    firebaseClient,
    userId,
    places.map(({ id }) => id),
  );
  return { items: places.filter(({ id }) => !votedPlaceIds.includes(id)), nextCursor };
}

/** Resolves to the user's votes, newest first. A vote's `place` is null when it cannot be read. */
export async function getOwnVotePage(dependencies, userId, cursor) {
  const { firebaseClient } = dependencies;
  const { items, nextCursor } = await getDocumentPage(
    firebaseClient,
    collectionGroup(firebaseClient.firestore, 'votes'),
    [where('voterId', '==', userId), orderBy('createdAt', 'desc')],
    { cursor },
  );
  const votes = items.map(async (vote) => ({
    ...vote,
    id: vote.placeId,
    place: await fetchPlace(dependencies, vote.placeId),
  }));
  return { items: await Promise.all(votes), nextCursor };
}

export function castVote(firebaseClient, vote) {
  return callFunction(firebaseClient, 'castVote', vote);
}
