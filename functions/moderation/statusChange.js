import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { decisionReasonSchema, STATUS_TRANSITIONS } from '../domain/moderation.js';
import { getDerivedPlaceFields } from '../placeIndex/getDerivedPlaceFields.js';
import { writePlaceIndex } from '../placeIndex/writePlaceIndex.js';
import { getPublicationFields } from '../places/publicationFields.js';
import { createRefusal } from '../runtime/refusals.js';
import { getReviewRef } from '../voting/reviewQueue.js';
import { writeAuditEntry } from './auditLog.js';
import { requirePlace } from './requirePlace.js';

/** Writes a legal status change to the place, its submitter's count, the index and the audit log. */
export function writeStatusChange(context, transaction, place, { action, reason = null }) {
  const { firestore } = context;
  const { from, to } = STATUS_TRANSITIONS[action];
  const now = Timestamp.now();
  const fields = { status: to, rejectReason: reason, updatedAt: now };
  if (action === 'publish') {
    Object.assign(fields, getPublicationFields(now), getDerivedPlaceFields(place.data()));
  }
  transaction.update(place.ref, fields);
  writeAuditEntry(context, transaction, { action, subjectId: place.id, reason });
  if (from === 'pending') transaction.delete(getReviewRef(firestore, place.id));
  if (action === 'reject') return;

  writePlaceIndex(firestore, transaction, [{ id: place.id, ...place.data(), ...fields }]);
  if (place.get('submittedBy')) {
    transaction.update(firestore.doc(`users/${place.get('submittedBy')}`), {
      publishedPlaceCount: FieldValue.increment(to === 'published' ? 1 : -1),
    });
  }
}

export const moderatePlace = {
  access: 'moderator',
  inputSchema: z.discriminatedUnion('action', [
    z.object({ placeId: documentIdSchema, action: z.enum(['publish', 'restore']) }),
    z.object({
      placeId: documentIdSchema,
      action: z.enum(['reject', 'unpublish']),
      reason: decisionReasonSchema,
    }),
  ]),
  dailyLimit: 5000,
  handler(context, { placeId, action, reason }) {
    const { from, to } = STATUS_TRANSITIONS[action];
    return context.firestore.runTransaction(async (transaction) => {
      const place = await requirePlace(context.firestore, transaction, placeId);
      const status = place.get('status');
      // A double tap, a retry, or a second moderator with the same decision.
      if (status === to) return;
      if (status !== from) {
        const message = `action=${action} requires status=${from}, found ${status}.`;
        throw createRefusal('failed-precondition', 'statusChanged', message);
      }
      writeStatusChange(context, transaction, place, { action, reason });
    });
  },
};
