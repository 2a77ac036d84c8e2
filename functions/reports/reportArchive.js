import { processMatches } from '../runtime/queries.js';

/** Moves a report to a random id with `fields` changed, which frees the id that names its reporter. */
export function archiveReport(transaction, report, fields) {
  transaction.delete(report.ref);
  transaction.create(report.ref.parent.doc(), { ...report.data(), ...fields });
}

export function anonymizeUserReports({ firestore }, userId) {
  const ownReports = firestore.collection('reports').where('reporterId', '==', userId);
  return processMatches(ownReports, ({ ref }) =>
    firestore.runTransaction(async (transaction) => {
      const report = await transaction.get(ref);
      if (report.exists) archiveReport(transaction, report, { reporterId: null, comment: null });
    }),
  );
}
