import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { decisionReasonSchema } from '../domain/moderation.js';
import { REPORT_LIMITS } from '../domain/report.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { writeStatusChange } from '../moderation/statusChange.js';
import { archiveReport } from './reportArchive.js';
import { syncReportQueue } from './reportQueue.js';

// `reportIds` are the reports that the moderator read. One that arrived since stays open.
const targetSchema = z.object({
  placeId: documentIdSchema,
  reportIds: z.array(documentIdSchema).min(1).max(REPORT_LIMITS.resolutionMax),
});

async function writeResolution(context, transaction, { placeId, reportIds, resolution, reason }) {
  const { firestore, userId } = context;
  const [place, ...reports] = await transaction.getAll(
    firestore.doc(`places/${placeId}`),
    ...Array.from(new Set(reportIds), (reportId) => firestore.doc(`reports/${reportId}`)),
  );
  const openReports = reports.filter(
    (report) => report.get('status') === 'open' && report.get('placeId') === placeId,
  );
  if (openReports.length === 0) return 0;

  const resolvedAt = FieldValue.serverTimestamp();
  for (const report of openReports) {
    archiveReport(transaction, report, { status: resolution, resolvedBy: userId, resolvedAt });
  }
  writeAuditEntry(context, transaction, {
    action: resolution === 'upheld' ? 'upholdReports' : 'dismissReports',
    subjectId: placeId,
    details: { reportCount: openReports.length },
  });
  if (resolution === 'upheld' && place.get('status') === 'published') {
    writeStatusChange(context, transaction, place, { action: 'unpublish', reason });
  }
  return openReports.length;
}

export const resolveReports = {
  access: 'moderator',
  inputSchema: z.discriminatedUnion('resolution', [
    targetSchema.extend({ resolution: z.literal('dismissed') }),
    targetSchema.extend({ resolution: z.literal('upheld'), reason: decisionReasonSchema }),
  ]),
  dailyLimit: 5000,
  async handler(context, input) {
    const resolvedCount = await context.firestore.runTransaction((transaction) =>
      writeResolution(context, transaction, input),
    );
    await syncReportQueue(context.firestore, input.placeId);
    return { resolvedCount };
  },
};
