import { z } from 'zod';
import { createOptionalTextSchema } from './optionalText.js';

export const REPORT_REASONS = [
  'not_authentic',
  'no_positive_impact',
  'closed',
  'wrong_info',
  'inappropriate',
];

export const REPORT_LIMITS = { commentMax: 500, resolutionMax: 200 };

/** A place with this many open reports moves to the front of the moderators' queue. */
export const URGENT_REPORT_COUNT = 3;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'reportReasonRequired'),
  comment: createOptionalTextSchema(REPORT_LIMITS.commentMax, 'commentTooLong'),
});
