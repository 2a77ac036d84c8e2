import { themes } from './common/theme/theme.js';
import packageJson from './package.json' with { type: 'json' };
import englishTexts from './plugins/locales/en.json' with { type: 'json' };
import frenchTexts from './plugins/locales/fr.json' with { type: 'json' };
import { readBuildSettings } from './plugins/readBuildSettings.js';
import { ANDROID_WIDGETS, IOS_WIDGETS } from './plugins/widgetConfig.js';
import { withAndroidShortcuts } from './plugins/withAndroidShortcuts.js';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize.js';

// Both stores need a higher number for each upload.
const BUILD_NUMBER = 1;

const settings = readBuildSettings(process.env);
const webHost = new URL(settings.EXPO_PUBLIC_WEB_BASE_URL).host;

const ios = {
  bundleIdentifier: settings.IOS_BUNDLE_ID,
  appleTeamId: settings.APPLE_TEAM_ID,
  buildNumber: String(BUILD_NUMBER),
  associatedDomains: [`applinks:${webHost}`],
  config: { usesNonExemptEncryption: false },
  // Includes the motion text: Apple rejects a binary that links expo-location without it.
  infoPlist: { ...englishTexts.ios },
  privacyManifests: {
    NSPrivacyAccessedAPITypes: [
      {
        // Read by the app's own intents (CA92.1), and shared with its widgets (1C8F.1).
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ],
  },
};

const android = {
  package: settings.ANDROID_PACKAGE,
  versionCode: BUILD_NUMBER,
  googleServicesFile: settings.GOOGLE_SERVICES_FILE,
  // A backup would copy the session and the push token to another phone.
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: themes.dark.colors.accentSurface,
  },
  // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/places/', '/invites/'].map((pathPrefix) => ({
        scheme: 'https',
        host: webHost,
        pathPrefix,
      })),
    },
  ],
};

const plugins = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash-light.png',
      imageWidth: 120,
      backgroundColor: themes.light.colors.background,
      dark: { image: './assets/splash-dark.png', backgroundColor: themes.dark.colors.background },
    },
  ],
  ['expo-localization', { supportedLocales: ['en', 'fr'] }],
  [
    'expo-location',
    { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: themes.light.colors.accent },
  ],
  'expo-background-task',
  '@rnmapbox/maps',
  [
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
  ],
  [
    'expo-widgets',
    {
      groupIdentifier: `group.${settings.IOS_BUNDLE_ID}`,
      bundleIdentifier: `${settings.IOS_BUNDLE_ID}.widgets`,
      widgets: IOS_WIDGETS,
    },
  ],
  ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
  [
    withAndroidShortcuts,
    { labelsByLanguage: { en: englishTexts.androidShortcuts, fr: frenchTexts.androidShortcuts } },
  ],
  [withAsyncStorageSize, { megabytes: 200 }],
];

export default {
  name: 'Wendwell',
  slug: 'wendwell',
  scheme: 'wendwell',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: { ios: frenchTexts.ios } },
  // Compiles the App Intents into the app's own target, where Siri looks for them.
  experiments: { inlineModules: { watchedDirectories: ['shortcuts/ios'] } },
  ios,
  android,
  plugins,
};
