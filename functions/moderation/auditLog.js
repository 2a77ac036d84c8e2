import { FieldValue } from 'firebase-admin/firestore';

/**
 * Records an action in the transaction that performs it. `subjectId` is a place, donation or user.
 * The context has no `userId` when the operator acts from the command line.
 */
export function writeAuditEntry(context, transaction, entry) {
  transaction.create(context.firestore.collection('auditLog').doc(), {
    action: entry.action,
    subjectId: entry.subjectId,
    reason: entry.reason ?? null,
    details: entry.details ?? null,
    moderatorId: context.userId ?? null,
    createdAt: FieldValue.serverTimestamp(),
  });
}
