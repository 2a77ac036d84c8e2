/**
 * Counts one anonymous `eventName`. It uses `fetch`, because the Firebase SDK would attach the
 * user's token. Resolves to whether the event was counted; a lost event is not retried.
 */
export async function recordUsageEvent(webBaseUrl, eventName) {
  try {
    const response = await fetch(`${webBaseUrl}/usage`, {
      method: 'POST',
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ eventName }),
    });
    return response.ok;
  } catch {
    return false;
  }
}
