import { z } from 'zod';

// 32 characters, without 0, 1, I and O, which are confused when a code is typed.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const NEW_ACCOUNT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export const INVITE_CODE_LENGTH = 8;

/** Returns the code for INVITE_CODE_LENGTH `randomBytes`. */
export function createInviteCode(randomBytes) {
  const characterCount = INVITE_CODE_ALPHABET.length;
  return Array.from(randomBytes, (byte) => INVITE_CODE_ALPHABET[byte % characterCount]).join('');
}

/** Accepts a code in any case, with spaces or hyphens, and outputs its stored form. */
export const inviteCodeSchema = z
  .string('inviteCodeInvalid')
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`), 'inviteCodeInvalid'),
  );

/** Only a new account can accept an invite. Both times are in epoch milliseconds. */
export function isNewAccount(createdAt, currentTime) {
  return currentTime - createdAt < NEW_ACCOUNT_MAX_AGE_MS;
}
