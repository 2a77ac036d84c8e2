import { getPairId } from '@wendwell/functions/domain/documentId';
import { serverTimestamp } from 'firebase/firestore/lite';
import { getDocument, setDocument } from '../../common/firebase/documents';
import { createReasonError, isRefusal } from '../../common/firebase/errors';

function getOpenReportPath(userId, placeId) {
  return `reports/${getPairId(userId, placeId)}`;
}

/** Resolves to the user's open report on the place, or to null. */
export function getOpenReport(firebaseClient, userId, placeId) {
  return getDocument(firebaseClient, getOpenReportPath(userId, placeId));
}

/** `report` is `{ reporterId, placeId, reason, comment }`. */
export async function sendReport(firebaseClient, report) {
  const { reporterId, placeId } = report;
  try {
    await setDocument(firebaseClient, getOpenReportPath(reporterId, placeId), {
      ...report,
      status: 'open',
      createdAt: serverTimestamp(),
    });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A retry is refused when the first attempt was stored and only its reply was lost.
    if (await getOpenReport(firebaseClient, reporterId, placeId)) return;
    throw createReasonError('placeNotPublished', `The report on placeId ${placeId} was refused`);
  }
}
