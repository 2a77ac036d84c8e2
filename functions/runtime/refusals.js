import { HttpsError } from 'firebase-functions/https';

/** Returns the error for a refused call. The app shows `reason` as the text `errors.<reason>`. */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { ...details, reason });
}
