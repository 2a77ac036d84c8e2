import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { donationSchema } from '../domain/donation.js';
import { writeAuditEntry } from '../moderation/auditLog.js';

/** Creates or replaces a donation. The caller chooses `donationId`, so a retry adds no record. */
export const saveDonation = {
  access: 'moderator',
  inputSchema: z.object({ donationId: documentIdSchema, donation: donationSchema }),
  handler(context, { donationId, donation }) {
    const donationRef = context.firestore.doc(`donations/${donationId}`);
    return context.firestore.runTransaction(async (transaction) => {
      const stored = await transaction.get(donationRef);
      if (Object.entries(donation).every(([name, value]) => stored.get(name) === value)) return;
      transaction.set(donationRef, { ...donation, updatedAt: FieldValue.serverTimestamp() });
      writeAuditEntry(context, transaction, {
        action: 'saveDonation',
        subjectId: donationId,
        details: donation,
      });
    });
  },
};

export const deleteDonation = {
  access: 'moderator',
  inputSchema: z.object({ donationId: documentIdSchema }),
  handler(context, { donationId }) {
    const donationRef = context.firestore.doc(`donations/${donationId}`);
    return context.firestore.runTransaction(async (transaction) => {
      const stored = await transaction.get(donationRef);
      if (!stored.exists) return;
      transaction.delete(donationRef);
      writeAuditEntry(context, transaction, {
        action: 'deleteDonation',
        subjectId: donationId,
        details: stored.data(),
      });
    });
  },
};
