import { onlineManager } from '@tanstack/react-query';
import { getErrorCode, getErrorReason, isConnectionError } from '../firebase/errors';
import { i18n } from './i18n';

const MESSAGE_KEYS_BY_CODE = {
  'permission-denied': 'errors.notAllowed',
  unauthenticated: 'errors.sessionExpired',
  'resource-exhausted': 'errors.tooManyRequests',
  'invalid-argument': 'errors.requestInvalid',
};

function getGeneralMessageKey(error) {
  if (!isConnectionError(error)) {
    return MESSAGE_KEYS_BY_CODE[getErrorCode(error)] ?? 'errors.unexpected';
  }
  if (!onlineManager.isOnline()) return 'errors.offline';
  return getErrorCode(error) === 'deadline-exceeded' ? 'errors.timeout' : 'errors.unreachable';
}

/** Returns the sentence that the user sees for `error`. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${getErrorReason(error)}`, getGeneralMessageKey(error)], {
    replace: error?.details ?? {},
  });
}
