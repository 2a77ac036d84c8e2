import { StackActions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { withTimeout } from '../common/firebase/withTimeout';
import { getLinkRoute } from './linkRoutes';

const SCHEME_PREFIX = 'wendwell://';
// React Navigation's default of 150 ms can drop the link of a slow cold start.
const INITIAL_URL_TIMEOUT_MS = 3_000;

/** A link opens on top of the current screen, so that Back returns to it. */
function getLinkAction({ name, params }) {
  return name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params);
}

function getStateFromPath(path) {
  const route = getLinkRoute(path);
  if (!route) return undefined;
  return { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] };
}

export function createLinking({ webBaseUrl }) {
  return {
    prefixes: [SCHEME_PREFIX, webBaseUrl],
    getInitialURL: () => withTimeout(getInitialURL(), INITIAL_URL_TIMEOUT_MS).catch(() => null),
    getStateFromPath,
    getActionFromState: ({ routes }) => getLinkAction(routes.at(-1)),
    // Links only lead into the app. A screen has no address of its own.
    getPathFromState: () => '/',
  };
}

/** Opens a wendwell:// link that did not come through the system's link events. */
export function openAppLink(navigation, url) {
  const route = getLinkRoute(url.slice(SCHEME_PREFIX.length));
  if (route) navigation.dispatch(getLinkAction(route));
}
