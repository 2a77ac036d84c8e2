import { REPORT_LIMITS } from '@wendwell/functions/domain/report';
import { limit, orderBy, where } from 'firebase/firestore/lite';
import { getDocument, getDocuments } from '../../common/firebase/documents';

/** Resolves to the pending place's tally and duplicate flags, or to null after the decision. */
export function getReview(firebaseClient, placeId) {
  return getDocument(firebaseClient, `reviewQueue/${placeId}`);
}

export function getRejectingVotes(firebaseClient, placeId) {
  return getDocuments(firebaseClient, `places/${placeId}/votes`, [
    where('decision', '==', 'reject'),
  ]);
}

export function getOpenReports(firebaseClient, placeId) {
  return getDocuments(firebaseClient, 'reports', [
    where('placeId', '==', placeId),
    where('status', '==', 'open'),
    orderBy('createdAt'),
    limit(REPORT_LIMITS.resolutionMax),
  ]);
}

export function getAuditEntries(firebaseClient, placeId) {
  return getDocuments(firebaseClient, 'auditLog', [
    where('subjectId', '==', placeId),
    orderBy('createdAt', 'desc'),
  ]);
}
