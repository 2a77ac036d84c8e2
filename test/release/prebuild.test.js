import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths.js';
import { getLinkRoute } from '../../navigation/linkRoutes';
import { createTemporaryCopy, runExpo } from '../support/release/commands.js';

const APP_GROUP = 'group.org.example.wendwell';
const RESOURCES = 'android/app/src/main/res';
const SPOKEN_CATEGORIES = ['restaurant', 'accommodation', 'activity'];

const projectDirectory = createTemporaryCopy('.', [
  'dev',
  'test',
  'node_modules',
  '.git',
  '.output',
  'ios',
  'android',
]);
const getPath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => readFileSync(getPath(relativePath), 'utf8');
const readPlist = (relativePath) => plist.parse(readText(relativePath));
const readXml = (relativePath) => XML.readXMLAsync({ path: getPath(relativePath) });
const getAttributes = (elements, name) => elements.map(({ $ }) => $[`android:${name}`]);
const getExploreParams = (url) => getLinkRoute(url.replace('wendwell://', '')).params.params;

beforeAll(() => {
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  const env = { GOOGLE_SERVICES_FILE: path.resolve(process.env.GOOGLE_SERVICES_FILE) };
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env });
});

test('a build without a setting fails with its name', () => {
  const options = { cwd: projectDirectory, env: { EXPO_PUBLIC_FIREBASE_API_KEY: '' } };

  expect(() => runExpo(['export', '--platform', 'ios'], options)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing',
  );
});

describe('iOS', () => {
  function readTargets() {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    return IOSConfig.Target.getNativeTargets(project).map(([, target]) => target);
  }

  test('the targets are the app, with the intents, and the widget extension', () => {
    expect(readTargets()).toMatchObject([
      { name: 'Wendwell', fileSystemSynchronizedGroups: [{ comment: 'shortcuts/ios' }] },
      { name: 'ExpoWidgetsTarget', productType: expect.stringContaining('app-extension') },
    ]);
  });

  test('the app is entitled to push, universal links and the app group', () => {
    expect(readPlist('ios/Wendwell/Wendwell.entitlements')).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': ['applinks:wendwell.example'],
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test('the extension shares the app group', () => {
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test.each([
    ['NearestPlace', '[.systemSmall, .accessoryCircular, .accessoryRectangular]'],
    ['NewestPlace', '[.systemMedium, .accessoryRectangular]'],
  ])('%s supports %s', (widgetName, expectedFamilies) => {
    expect(readText(`ios/ExpoWidgetsTarget/${widgetName}.swift`)).toContain(expectedFamilies);
  });

  test("the permission texts are the app's own, and only for what it links", () => {
    const { NSLocalNetworkUsageDescription, ...info } = readPlist('ios/Wendwell/Info.plist');
    const usageEntries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual(
      JSON.parse(readText('plugins/locales/en.json')).ios,
    );
  });

  test("a release build strips the development launcher's local network permission", () => {
    expect(readText('ios/Wendwell.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('background processing is allowed, and background location is not', () => {
    const { UIBackgroundModes: backgroundModes } = readPlist('ios/Wendwell/Info.plist');

    expect(backgroundModes).toContain('processing');
    expect(backgroundModes).not.toContain('location');
  });
});

describe('Android', () => {
  let manifest;
  let mainActivity;

  beforeAll(async () => {
    const document = await readXml('android/app/src/main/AndroidManifest.xml');
    manifest = document.manifest;
    mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  });

  test('the manifest requests only permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(getAttributes(permissions, 'name').map((name) => name.split('.').at(-1))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('app links are verified for places and invites', () => {
    const { data } = mainActivity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);

    expect(getAttributes(data, 'host')).toEqual(['wendwell.example', 'wendwell.example']);
    expect(getAttributes(data, 'pathPrefix')).toEqual(['/places/', '/invites/']);
  });

  test.each(['NearestPlace', 'NewestPlace'])(
    '%s is a widget that updates every 30 minutes',
    (widgetName) => {
      expect(getAttributes(manifest.application[0].receiver, 'name')).toContain(
        `.widget.${widgetName}`,
      );
      expect(readText(`${RESOURCES}/xml/widgetprovider_${widgetName.toLowerCase()}.xml`)).toContain(
        'android:updatePeriodMillis="1800000"',
      );
    },
  );

  test('the main activity declares shortcuts.xml', () => {
    expect(getAttributes(mainActivity['meta-data'], 'resource')).toEqual(['@xml/shortcuts']);
  });

  test('the launcher shortcuts open Explore near the user', async () => {
    const { shortcuts } = await readXml(`${RESOURCES}/xml/shortcuts.xml`);
    const urls = getAttributes(
      shortcuts.shortcut.flatMap(({ intent }) => intent),
      'data',
    );

    expect(urls.map(getExploreParams)).toEqual([
      { nearby: true },
      ...SPOKEN_CATEGORIES.map((category) => ({ category, nearby: true })),
    ]);
  });

  test("the assistant's intents open Explore on the spoken town", async () => {
    const { shortcuts } = await readXml(`${RESOURCES}/xml/shortcuts.xml`);
    const templates = shortcuts.capability.flatMap(({ intent }) => intent[0]['url-template']);
    const urls = getAttributes(templates, 'value').map((url) =>
      url.replace(/\{(&\w+)\}/, '$1=Lima'),
    );

    expect(urls.map(getExploreParams)).toEqual([
      { nearby: true },
      ...SPOKEN_CATEGORIES.map((category) => ({ category, locationQuery: 'Lima' })),
    ]);
  });

  test.each([
    'mipmap-anydpi-v26/ic_launcher.xml',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
    'values-fr/shortcut_labels.xml',
  ])('%s exists', (resourcePath) => {
    expect(existsSync(getPath(`${RESOURCES}/${resourcePath}`))).toBe(true);
  });

  test('AsyncStorage may grow beyond its default 6 MB', () => {
    expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });
});
