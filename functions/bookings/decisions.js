import { z } from 'zod';

import { documentIdSchema } from '../domain/documentId.js';
import { MODERATION_LIMITS } from '../domain/moderation.js';
import { createOptionalTextSchema } from '../domain/optionalText.js';
import { writeAuditEntry } from '../moderation/auditLog.js';
import { createRefusal } from '../runtime/refusals.js';
import { closeRequest, getCancellationFields, getDeclineFields } from './statusChanges.js';

function createNotFoundRefusal(bookingId) {
  return createRefusal('not-found', 'bookingNotFound', `The caller has no booking ${bookingId}.`);
}

/** A repeated call finds `expectedStatus` already set, and succeeds. */
function checkStatus(bookingId, status, expectedStatus) {
  if (status !== expectedStatus) {
    const message = `Booking ${bookingId} has status=${status}, so it cannot become ${expectedStatus}.`;
    throw createRefusal('failed-precondition', 'bookingAlreadyAnswered', message, { status });
  }
}

export const cancelBooking = {
  access: 'user',
  dailyLimit: 100,
  inputSchema: z.object({ bookingId: documentIdSchema }),
  async handler(context, { bookingId }) {
    const booking = await context.firestore.doc(`bookings/${bookingId}`).get();
    if (booking.get('userId') !== context.userId) throw createNotFoundRefusal(bookingId);
    checkStatus(
      bookingId,
      await closeRequest(context, bookingId, getCancellationFields),
      'cancelled',
    );
  },
};

export const decideBooking = {
  access: 'moderator',
  dailyLimit: 2000,
  inputSchema: z.object({
    bookingId: documentIdSchema,
    decision: z.enum(['confirm', 'decline']),
    reason: createOptionalTextSchema(MODERATION_LIMITS.reasonMax, 'reasonTooLong'),
  }),
  async handler(context, { bookingId, decision, reason }) {
    const { exists } = await context.firestore.doc(`bookings/${bookingId}`).get();
    if (!exists) throw createNotFoundRefusal(bookingId);

    const isConfirmed = decision === 'confirm';
    const status = await closeRequest(context, bookingId, (booking, transaction) => {
      writeAuditEntry(context, transaction, {
        action: `${decision}Booking`,
        subjectId: bookingId,
        reason,
      });
      return isConfirmed ? { status: 'confirmed' } : getDeclineFields(booking, 'host', reason);
    });
    checkStatus(bookingId, status, isConfirmed ? 'confirmed' : 'declined');
  },
};
