import { act, configure } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

/** Makes the preset's mock of `target.addEventListener` work, and returns a function that emits. */
function mockEventSource(target, eventName) {
  const listeners = new Set();
  target.addEventListener.mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

const emitAppState = mockEventSource(AppState, 'change');
const emitUrl = mockEventSource(Linking, 'url');

/** appState is 'active' or 'background'. */
export function setAppState(appState) {
  AppState.currentState = appState;
  return emitAppState(appState);
}

/** Delivers url to the running app. */
export function openLink(url) {
  return emitUrl({ url });
}

export function prepareLaunch(initialUrl = null) {
  // Real responses arrive at any time, so React must not expect every update inside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  configure({ asyncUtilTimeout: 30_000 });
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(initialUrl);
}
