import { URGENT_REPORT_COUNT } from '../domain/report.js';

/** Rewrites a place's entry in the moderators' queue from its open reports. */
export function syncReportQueue(firestore, placeId) {
  const entryRef = firestore.doc(`reportQueue/${placeId}`);
  const openReports = firestore
    .collection('reports')
    .where('placeId', '==', placeId)
    .where('status', '==', 'open')
    .orderBy('createdAt');
  return firestore.runTransaction(async (transaction) => {
    const reports = await transaction.get(openReports);
    if (reports.empty) {
      transaction.delete(entryRef);
      return;
    }
    transaction.set(entryRef, {
      openReportCount: reports.size,
      isUrgent: reports.size >= URGENT_REPORT_COUNT,
      firstReportedAt: reports.docs[0].get('createdAt'),
    });
  });
}

/** Also runs for the archived copy of a resolved report, which repairs a failed queue update. */
export function handleReportCreated({ firestore }, report) {
  return syncReportQueue(firestore, report.placeId);
}
