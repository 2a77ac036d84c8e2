import { DEFAULT_REFUND_PERCENT } from '@wendwell/functions/domain/booking';
import { editedContentSchema, inAppBookingSchema } from '@wendwell/functions/domain/moderation';
import { z } from 'zod';
import { placeFormSchema, toPlaceFormValues } from '../../places/services/placeForm';
import { fromAmountText, toAmountText } from './amountText';

const bookingFormSchema = z.preprocess(
  ({ isEnabled, ...terms }) =>
    isEnabled
      ? {
          ...terms,
          priceFrom: fromAmountText(terms.priceFrom),
          refundPercent: fromAmountText(terms.refundPercent),
        }
      : null,
  inAppBookingSchema.nullable(),
);

/** Imported places may have no photos and no address, so the editor does not require them. */
export function getPlaceEditorSchema(place) {
  const contentSchema = place.isImported
    ? editedContentSchema.extend({ photos: z.array(placeFormSchema.shape.photos.element) })
    : placeFormSchema;
  return contentSchema.extend({ inAppBooking: bookingFormSchema });
}

export function toPlaceEditorValues(place) {
  return {
    ...toPlaceFormValues(place),
    inAppBooking: {
      isEnabled: place.bookingMode === 'in_app',
      priceFrom: toAmountText(place.priceFrom),
      currency: place.currency ?? 'EUR',
      refundPercent: toAmountText(place.refundPercent ?? DEFAULT_REFUND_PERCENT),
      refundNote: place.refundNote ?? '',
    },
  };
}
