import { getExecutablePath } from './paths.js';
import { getServerUrl } from './stacks.js';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Metro cannot serve a lazy chunk from outside the Expo project root.
  EXPO_NO_METRO_LAZY: '1',
};

function startExpo(supervisor, serverName, { args, env }) {
  const server = supervisor.startServer(serverName, {
    command: getExecutablePath('expo'),
    args: ['start', ...args],
    env: { ...EXPO_ENVIRONMENT, ...env },
  });
  return server.waitForLine(/Waiting on/);
}

/** Serves dev/index.js to a development build, on the LAN when lanHost is set. */
export function startPhoneBundler(supervisor, stack, { lanHost }) {
  return startExpo(supervisor, 'metro', {
    args: ['dev', '--dev-client', `--port=${stack.ports.metro}`, lanHost ? '--lan' : '--localhost'],
    env: lanHost ? { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost } : {},
  });
}

async function buildPreviewBundle(previewUrl) {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  // A multipart response starts at once, so a cold build cannot exceed fetch's header timeout.
  const response = await fetch(new URL(bundlePath, previewUrl), {
    headers: { Accept: 'multipart/mixed' },
  });
  await response.arrayBuffer();
}

/** Serves the browser preview, and resolves when its bundle is built. */
export async function startPreview(supervisor, stack) {
  const geoServer = supervisor.startServer('geo', {
    command: process.execPath,
    args: ['dev/preview/map/geoServer.js'],
    env: { HOST: stack.host, PORT: stack.ports.geo },
  });
  await Promise.all([
    geoServer.waitForLine(/Listening/),
    startExpo(supervisor, 'preview', {
      args: ['dev/preview', `--port=${stack.ports.preview}`, '--localhost'],
    }),
  ]);
  await buildPreviewBundle(getServerUrl(stack, 'preview'));
}
