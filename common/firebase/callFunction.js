import { httpsCallable } from 'firebase/functions';
import { withTimeout } from './withTimeout.js';

// Longer than a document request, because a call can include the function's cold start.
const CALL_TIMEOUT_MS = 30_000;

/** Calls the callable `functionName` with `input` and resolves to its result. */
export async function callFunction(
  { functions },
  functionName,
  input = {},
  { timeoutMs = CALL_TIMEOUT_MS } = {},
) {
  const callable = httpsCallable(functions, functionName, { timeout: timeoutMs });
  // The SDK's own timeout does not cover the ID token refresh that precedes the request.
  const { data } = await withTimeout(callable(input), timeoutMs);
  return data;
}
