import { difference, isEqual } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../domain/documentId.js';
import { editedContentSchema, inAppBookingSchema } from '../domain/moderation.js';
import { getBookingMode, PLACE_LIMITS } from '../domain/place.js';
import { getPhotoId, getPhotoRef } from '../photos/photoStore.js';
import { getDerivedPlaceFields } from '../placeIndex/getDerivedPlaceFields.js';
import { writePlaceIndex } from '../placeIndex/writePlaceIndex.js';
import { createRefusal } from '../runtime/refusals.js';
import { writeAuditEntry } from './auditLog.js';
import { requirePlace } from './requirePlace.js';

const NO_BOOKING_TERMS = { priceFrom: null, currency: null, refundPercent: null, refundNote: null };

function getBookingFields({ content, inAppBooking }) {
  return inAppBooking
    ? { bookingMode: 'in_app', ...inAppBooking }
    : { bookingMode: getBookingMode(content), ...NO_BOOKING_TERMS };
}

async function checkPhotos(transaction, place, photoUrls) {
  if (photoUrls.length === 0 && !place.get('isImported')) {
    throw createRefusal('invalid-argument', 'photoRequired', 'photoUrls must not be empty.');
  }
  for (const photoUrl of difference(photoUrls, place.get('photoUrls'))) {
    const photo = await transaction.get(getPhotoRef(place.ref.firestore, getPhotoId(photoUrl)));
    if (!photo.exists) throw createRefusal('not-found', 'photoNotFound', `${photoUrl} is unknown.`);
  }
}

export const editPlace = {
  access: 'moderator',
  inputSchema: z.object({
    placeId: documentIdSchema,
    content: editedContentSchema,
    photoUrls: z
      .array(z.templateLiteral(['/photos/', documentIdSchema]))
      .max(PLACE_LIMITS.photoMax),
    inAppBooking: inAppBookingSchema.nullable(),
  }),
  handler(context, input) {
    const { firestore } = context;
    const { placeId, content, photoUrls } = input;
    const fields = { ...content, photoUrls, ...getBookingFields(input) };
    return firestore.runTransaction(async (transaction) => {
      const place = await requirePlace(firestore, transaction, placeId);
      await checkPhotos(transaction, place, photoUrls);
      const changedFields = Object.keys(fields).filter(
        (fieldName) => !isEqual(fields[fieldName], place.get(fieldName) ?? null),
      );
      if (changedFields.length === 0) return;

      const derivedFields = getDerivedPlaceFields(content);
      transaction.update(place.ref, { ...fields, ...derivedFields, updatedAt: Timestamp.now() });
      writeAuditEntry(context, transaction, {
        action: 'edit',
        subjectId: placeId,
        details: { changedFields },
      });
      if (place.get('status') === 'published') {
        writePlaceIndex(firestore, transaction, [{ id: placeId, ...place.data(), ...fields }]);
      }
    });
  },
};
