import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { toPermission } from '../permissions';
import { createTokenRegistry } from './createTokenRegistry';

function toMessage(notification, wasTapped) {
  const { title, body, data } = notification.request.content;
  return { title, body, data: data ?? {}, wasTapped };
}

/** Android shows no permission dialog before a channel exists. */
async function createChannels(namesByChannelId) {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(namesByChannelId)) {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

/** Calls handler for a message that arrives in the foreground, and for a tapped notification. */
function onMessage(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(toMessage(response.notification, true));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      handler(toMessage(notification, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushGateway({ firebaseClient, storage }) {
  const tokenRegistry = createTokenRegistry({ firebaseClient, storage });

  return {
    createChannels,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),

    async register(userId, { language = 'en' } = {}) {
      const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
      await tokenRegistry.saveToken(userId, { token, platform, language });
    },

    async unregister() {
      // The previous account's notifications leave the tray at once, also when offline.
      if (await tokenRegistry.hasToken()) await Notifications.dismissAllNotificationsAsync();
      await tokenRegistry.removeToken();
    },

    onMessage,
  };
}
