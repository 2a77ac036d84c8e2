import './mockMapbox';
import { NativeModules } from 'react-native';

// The native modules that the production entry needs and jest-expo does not mock. The libraries'
// JavaScript is real.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo imitates Expo Go, in which libraries refuse push and background tasks.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** Receives `(widgetName, payload)` for each widget that either platform is asked to draw. */
export const drawWidget = jest.fn();
export const takePendingLink = jest.fn(() => null);

class Widget {
  constructor(name) {
    this.name = name;
  }

  updateTimeline([{ props }]) {
    drawWidget(this.name, props);
  }
}

Object.assign(globalThis.expo.modules, {
  ExpoWidgets: { Widget },
  ExpoUI: {},
  ExpoImageManipulator: { Context: class {} },
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: jest.fn(async () => {}) },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  ShortcutsModule: { takePendingLink, setTownNames() {} },
});

NativeModules.RNGoogleSignin = { getConstants: () => ({}) };
NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: (trees, widgetName) => drawWidget(widgetName, trees),
};
