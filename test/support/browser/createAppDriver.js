import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { connectToStack } from '../../../dev/connectToStack.js';
import { DEVICE_CHANGE_EVENT, DEVICE_STORAGE_KEY } from '../../../dev/preview/simulatedDevice.js';
import { stack } from './environment.js';

/** Signs in from Node, and returns the localStorage entry from which the Auth SDK restores a session. */
async function createSessionEntry({ email, password }) {
  const { firebaseClient } = connectToStack(stack, {
    authPersistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const { user } = await signInWithEmailAndPassword(firebaseClient.auth, email, password);
  const key = `firebase:authUser:${firebaseClient.app.options.apiKey}:[DEFAULT]`;
  const entry = [key, JSON.stringify(user)];
  await deleteApp(firebaseClient.app);
  return entry;
}

// Runs in the page. A link to another site is recorded and not opened.
function interceptExternalLinks() {
  const openWindow = window.open;
  window.open = (url, ...options) => {
    window.recordOpenedUrl(url);
    return new URL(url).hostname === window.location.hostname ? openWindow(url, ...options) : null;
  };
}

// Runs in the page. Chromium drops a media query's change event when `matches` is read just before it,
// which would leave part of a screen in the previous theme.
function preserveMediaEvents() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const readCopy = matchMedia(query);
    return Object.defineProperty(matchMedia(query), 'matches', { get: () => readCopy.matches });
  };
}

/** Returns the controls of the simulated phone that page shows. */
export async function createAppDriver(page) {
  const openedUrls = [];
  await page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await page.addInitScript(interceptExternalLinks);
  await page.addInitScript(preserveMediaEvents);
  // Without Metro's sockets, saving a file does not reload a page under test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  // An empty page of the preview's origin, so that its storage can be set before the app starts.
  await page.goto('/return.html');

  function updateDevice(changes) {
    return page.evaluate(
      ([storageKey, eventName, deviceChanges]) => {
        const device = { ...JSON.parse(localStorage.getItem(storageKey)), ...deviceChanges };
        localStorage.setItem(storageKey, JSON.stringify(device));
        window.dispatchEvent(new Event(eventName));
      },
      [DEVICE_STORAGE_KEY, DEVICE_CHANGE_EVENT, changes],
    );
  }

  return {
    page,
    openedUrls,

    /** Starts or restarts the app. user is { email, password }, and path a link such as /places/<id>. */
    async open({ user, path = '/' } = {}) {
      if (user) {
        await page.evaluate(
          (entry) => localStorage.setItem(...entry),
          await createSessionEntry(user),
        );
      }
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
    },

    setIsOnline: (isOnline) => updateDevice({ isOffline: !isOnline }),

    setLocation: ({ permission = 'granted', position } = {}) =>
      updateDevice({ locationPermission: permission, position }),

    /** Taps button, and chooses files in the photo picker that it opens. */
    async pickPhotos(button, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(files);
    },
  };
}
