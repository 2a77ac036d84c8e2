import { getPairId } from '@wendwell/functions/domain/documentId';
import { callFunction } from '../../common/firebase/callFunction';
import { getDocument } from '../../common/firebase/documents';

/** Resolves to `{ impactTags, confirmedAt }`, or to null when `userId` has confirmed no visit. */
export function getVisitConfirmation(firebaseClient, userId, placeId) {
  return getDocument(firebaseClient, `visitConfirmations/${getPairId(userId, placeId)}`);
}

export function confirmVisit(firebaseClient, placeId, impactTags) {
  return callFunction(firebaseClient, 'confirmVisit', { placeId, impactTags });
}
