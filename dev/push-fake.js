import { randomUUID } from 'expo-crypto';
import { createTokenRegistry } from '../adapters/push/createTokenRegistry';
import { getServerUrl } from './stack/stacks';

const TOKEN_KEY = 'pushFake:token';
const PERMISSION_KEY = 'pushFake:permission';
const POLL_INTERVAL_MS = 1000;

/** The rules deny `devPushMessages`, so this uses the emulator's REST API as its owner. */
async function callEmulator(stack, method, resourceName, body) {
  const response = await fetch(`${getServerUrl(stack, 'firestore')}/v1/${resourceName}`, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  return response.json();
}

function decodeFields(fields = {}) {
  const entries = Object.entries(fields).map(([name, { mapValue, stringValue }]) => [
    name,
    mapValue ? decodeFields(mapValue.fields) : (stringValue ?? null),
  ]);
  return Object.fromEntries(entries);
}

/** Removes and returns the messages that the fake sender in dev/functions queued for token. */
async function dequeueMessages(stack, token) {
  const queryName = `projects/${stack.projectId}/databases/(default)/documents:runQuery`;
  const fieldFilter = { field: { fieldPath: 'token' }, op: 'EQUAL', value: { stringValue: token } };
  const results = await callEmulator(stack, 'POST', queryName, {
    structuredQuery: { from: [{ collectionId: 'devPushMessages' }], where: { fieldFilter } },
  });
  const documents = results.flatMap((result) => result.document ?? []);
  await Promise.all(documents.map(({ name }) => callEmulator(stack, 'DELETE', name)));
  return documents.map(({ fields }) => decodeFields(fields));
}

/** A PushGateway without APNs or FCM. It records registrations and delivers queued messages. */
export function createPushFake({ stack, firebaseClient, storage }) {
  const tokenRegistry = createTokenRegistry({ firebaseClient, storage });
  const handlers = new Set();
  const registeredUserIds = [];
  const deliveredMessages = [];
  let registeredToken = null;

  function deliverMessage({ title, body, data, wasTapped = false }) {
    const message = { title, body, data, wasTapped };
    deliveredMessages.push(message);
    handlers.forEach((handler) => handler(message));
  }

  async function deliverQueuedMessages() {
    if (!registeredToken) return;
    // While the emulator is unreachable, messages stay queued for the next poll.
    const messages = await dequeueMessages(stack, registeredToken).catch(() => []);
    messages.forEach(deliverMessage);
  }

  return {
    registeredUserIds,
    deliveredMessages,
    deliverMessage,

    createChannels: async () => {},
    getPermission: async () => (await storage.getItem(PERMISSION_KEY)) ?? 'undetermined',
    openSettings: () => storage.setItem(PERMISSION_KEY, 'granted'),

    async requestPermission() {
      const permission = (await storage.getItem(PERMISSION_KEY)) ?? 'granted';
      await storage.setItem(PERMISSION_KEY, permission);
      return permission;
    },

    async register(userId, { language = 'en' } = {}) {
      const token = (await storage.getItem(TOKEN_KEY)) ?? `fake-${randomUUID()}`;
      await storage.setItem(TOKEN_KEY, token);
      await tokenRegistry.saveToken(userId, { token, platform: 'android', language });
      registeredToken = token;
      registeredUserIds.push(userId);
    },

    unregister() {
      registeredToken = null;
      return tokenRegistry.removeToken();
    },

    onMessage(handler) {
      handlers.add(handler);
      const timer = setInterval(deliverQueuedMessages, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}
