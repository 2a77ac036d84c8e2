import { z } from 'zod';

/** Returns a schema that outputs trimmed text, or null for blank and missing input. */
export function createOptionalTextSchema(maxLength, tooLongCode) {
  return z
    .string()
    .trim()
    .max(maxLength, tooLongCode)
    .nullish()
    .transform((text) => text || null);
}
