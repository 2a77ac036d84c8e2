import { waitFor } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import { openTab } from '../app/reviewSteps';

export async function openSocialTab(user, options) {
  const app = await renderApp({ user, ...options });
  await openTab('Social');
  return app;
}

/** Grants the permission as in the phone's settings, and waits until the device is registered. */
export async function enablePush(app) {
  await app.setAppState('background');
  await app.pushGateway.requestPermission();
  await app.setAppState('active');
  await waitFor(() => expect(app.pushGateway.registeredUserIds).not.toEqual([]));
}
