import { getPairId } from '@wendwell/functions/domain/documentId';
import { orderBy, serverTimestamp, where } from 'firebase/firestore/lite';
import {
  deleteDocument,
  getDocumentPage,
  getDocuments,
  setDocument,
} from '../../common/firebase/documents';
import { createReasonError, getErrorCode } from '../../common/firebase/errors';

/** Resolves to every follow whose follower is `userId`. */
export function getFollows(firebaseClient, userId) {
  return getDocuments(firebaseClient, 'follows', [where('followerId', '==', userId)]);
}

export function getFollowerPage(firebaseClient, userId, cursor) {
  const constraints = [where('followeeId', '==', userId), orderBy('createdAt', 'desc')];
  return getDocumentPage(firebaseClient, 'follows', constraints, { cursor });
}

export function getFolloweePage(firebaseClient, userId, cursor) {
  const constraints = [where('followerId', '==', userId), orderBy('createdAt', 'desc')];
  return getDocumentPage(firebaseClient, 'follows', constraints, { cursor });
}

export async function writeFollow(firebaseClient, { followerId, followeeId, isFollowing }) {
  const path = `follows/${getPairId(followerId, followeeId)}`;
  if (!isFollowing) {
    await deleteDocument(firebaseClient, path);
    return;
  }
  try {
    await setDocument(firebaseClient, path, {
      followerId,
      followeeId,
      createdAt: serverTimestamp(),
    });
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') throw error;
    throw createReasonError('followBlocked', `The rules refused ${path}`);
  }
}
