import { chunk } from 'es-toolkit';

// gorush's default for core.max_notification.
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const PLATFORM_CODES = { ios: 1, android: 2 };
const REQUEST_TIMEOUT_MS = 10_000;
// APNs reasons and FCM messages for a token that will never work again.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration|entity was not found|not a valid FCM registration token/i;

function toGorushNotification({ token, platform, title, body, channelId, data }, iosBundleId) {
  const notification = {
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title,
    message: body,
  };
  // expo-notifications reads `content.data` from the payload's `body` key.
  if (platform === 'ios') {
    return { ...notification, topic: iosBundleId, sound: 'default', data: { body: data } };
  }
  return {
    ...notification,
    android: { notification: { channel_id: channelId } },
    data: { title, message: body, channelId, body: JSON.stringify(data) },
  };
}

/**
 * Returns a push sender for the operator's gorush relay. Without `relayUrl` it sends nothing.
 * The relay names invalid tokens only with `core.sync: true` and `log.hide_token: false`.
 */
export function createGorushSender({ relayUrl, accessToken, iosBundleId }) {
  async function postMessages(messages) {
    const notifications = messages.map((message) => toGorushNotification(message, iosBundleId));
    const response = await fetch(`${relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The push relay answered HTTP ${response.status}.`);
    const { logs } = await response.json();
    return logs;
  }

  return {
    async send(messages) {
      if (!relayUrl) return { invalidTokens: [] };
      const requests = chunk(messages, MAX_NOTIFICATIONS_PER_REQUEST).map(postMessages);
      const failures = (await Promise.all(requests)).flat();
      const permanentFailures = failures.filter(({ error }) => INVALID_TOKEN_PATTERN.test(error));
      return { invalidTokens: permanentFailures.map(({ token }) => token) };
    },
  };
}
