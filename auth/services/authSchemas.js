import { profileSchema } from '@wendwell/functions/domain/user';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 4096;

export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'emailInvalid' })),
});

export const passwordSchema = z.object({ password: z.string().min(1, 'passwordRequired') });

export const signInSchema = emailSchema.extend(passwordSchema.shape);

export const signUpSchema = emailSchema.extend({
  displayName: profileSchema.shape.displayName,
  password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort').max(MAX_PASSWORD_LENGTH),
});
