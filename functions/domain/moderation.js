import { z } from 'zod';
import { amountSchema, createDecimalsCheck, currencySchema } from './amount.js';
import { createOptionalTextSchema } from './optionalText.js';
import { optionalAddressSchema, placeContentSchema } from './place.js';

export const MODERATION_LIMITS = { reasonMax: 300, refundNoteMax: 300 };

/** The only legal status changes, by moderator action. */
export const STATUS_TRANSITIONS = {
  publish: { from: 'pending', to: 'published' },
  reject: { from: 'pending', to: 'rejected' },
  unpublish: { from: 'published', to: 'unpublished' },
  restore: { from: 'unpublished', to: 'published' },
};

export const decisionReasonSchema = z
  .string('reasonRequired')
  .trim()
  .min(1, 'reasonRequired')
  .max(MODERATION_LIMITS.reasonMax, 'reasonTooLong');

/** Imported places may have no address, so a moderator's edit does not require one. */
export const editedContentSchema = placeContentSchema.extend({ address: optionalAddressSchema });

export const inAppBookingSchema = z
  .object({
    priceFrom: amountSchema,
    currency: currencySchema,
    refundPercent: z
      .int('refundPercentInvalid')
      .min(0, 'refundPercentInvalid')
      .max(100, 'refundPercentInvalid'),
    refundNote: createOptionalTextSchema(MODERATION_LIMITS.refundNoteMax, 'refundNoteTooLong'),
  })
  .check(createDecimalsCheck('priceFrom'));

export const moderatorEmailSchema = z
  .string('emailInvalid')
  .trim()
  .max(254, 'emailInvalid')
  .pipe(z.email('emailInvalid'));
