import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getPairId } from '../domain/documentId.js';
import { bookingRequestSchema, buildBookingFields, readBookablePlace } from './bookingRequest.js';

/** Returns `{ bookingId, partnerUrl }`. Repeating a `referralId` replaces that referral. */
export const recordReferral = {
  access: 'user',
  dailyLimit: 100,
  inputSchema: bookingRequestSchema.extend({ referralId: z.uuid() }),
  handler(context, input) {
    const { firestore, userId } = context;
    const bookingId = getPairId(userId, input.referralId);
    return firestore.runTransaction(async (transaction) => {
      const place = await readBookablePlace(context, transaction, input, 'partner_link');
      const now = Timestamp.now();
      transaction.set(firestore.doc(`bookings/${bookingId}`), {
        ...buildBookingFields(input, place),
        userId,
        status: 'referred',
        partnerUrl: place.partnerUrl,
        createdAt: now,
        updatedAt: now,
      });
      return { bookingId, partnerUrl: place.partnerUrl };
    });
  },
};
