const REQUEST_TIMEOUT_MS = 15_000;

/** Settles like `promise`, or rejects with code `deadline-exceeded` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timerId;
  const timeoutPromise = new Promise((_resolve, reject) => {
    timerId = setTimeout(() => {
      const error = new Error(`Request timed out after ${timeoutMs} ms`);
      reject(Object.assign(error, { code: 'deadline-exceeded' }));
    }, timeoutMs);
  });
  return Promise.race([promise, timeoutPromise]).finally(() => clearTimeout(timerId));
}
