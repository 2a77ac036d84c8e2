import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const browser = {
  /** A page in an auth session redirects here to close the browser. Navigation ignores this link. */
  returnUrl: 'wendwell://return',

  /** Resolves when the page is closed on iOS, and as soon as it has opened on Android. */
  async openPage(url) {
    await openBrowserAsync(url);
  },

  /** Resolves when the page redirects to returnUrl or the user closes it. */
  async openAuthSession(url, returnUrl) {
    // An ephemeral session omits the iOS dialog that asks to sign in with the site.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },

  async openExternal(url) {
    await Linking.openURL(url);
  },
};
