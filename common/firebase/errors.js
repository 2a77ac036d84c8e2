// Firestore Lite reports a failed fetch as `unknown`, and the Functions SDK as `internal`.
const CONNECTION_CODES = [
  'unknown',
  'internal',
  'unavailable',
  'deadline-exceeded',
  'network-request-failed',
];

const REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
  'already-exists',
];

/** Returns `error.code` without its `functions/` or `auth/` prefix. */
export function getErrorCode(error) {
  return String(error?.code).split('/').at(-1);
}

/** Returns the camelCase reason that a callable or an adapter attached to `error`, or null. */
export function getErrorReason(error) {
  return error?.details?.reason ?? error?.reason ?? null;
}

/** Returns an Error with a technical `message`, which the user sees as `errors.<reason>`. */
export function createReasonError(reason, message) {
  return Object.assign(new Error(message), { reason });
}

/** True when no reply arrived, so the request may or may not have been applied. */
export function isConnectionError(error) {
  return getErrorReason(error) === null && CONNECTION_CODES.includes(getErrorCode(error));
}

/** True when the request was refused, so repeating it unchanged would fail again. */
export function isRefusal(error) {
  return getErrorReason(error) !== null || REFUSAL_CODES.includes(getErrorCode(error));
}

/** Stands for the failure of a request that was not attempted because the device is offline. */
export const OFFLINE_ERROR = Object.assign(new Error('The device is offline'), {
  code: 'unavailable',
});
