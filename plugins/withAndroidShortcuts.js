import configPlugins from 'expo/config-plugins.js';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const { AndroidConfig, XML, withAndroidManifest, withDangerousMod } = configPlugins;

const SPOKEN_NAMES_BY_CATEGORY = {
  restaurant: ['restaurants', 'places to eat'],
  accommodation: ['accommodation', 'places to stay'],
  activity: ['activities', 'experiences'],
};

const SHORTCUTS = [
  {
    id: 'nearby',
    pinName: 'other',
    nearbyUrl: 'wendwell://explore?nearby=true',
    queryPatterns: ['Find places near me'],
  },
  ...Object.entries(SPOKEN_NAMES_BY_CATEGORY).map(([category, names]) => ({
    id: category,
    pinName: category,
    nearbyUrl: `wendwell://explore?category=${category}&nearby=true`,
    townUrlTemplate: `wendwell://explore?category=${category}{&locationQuery}`,
    queryPatterns: names.flatMap((name) => [`Find ${name} in $town`, `Find ${name} near me`]),
  })),
];

function buildLauncherShortcut({ id, nearbyUrl }, packageName) {
  return {
    $: {
      'android:shortcutId': id,
      'android:icon': `@drawable/shortcut_${id}`,
      'android:shortcutShortLabel': `@string/shortcut_${id}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': nearbyUrl,
        'android:targetPackage': packageName,
        'android:targetClass': `${packageName}.MainActivity`,
      },
    },
  };
}

/** The assistant uses the first intent whose required parameters were spoken. */
function buildCapability({ id, nearbyUrl, townUrlTemplate }) {
  const buildIntent = (url) => ({ 'url-template': { $: { 'android:value': url } } });
  const townParameter = {
    'android:name': 'town',
    'android:key': 'locationQuery',
    'android:mimeType': 'https://schema.org/Text',
    'android:required': 'true',
  };
  const townIntents = townUrlTemplate
    ? [{ ...buildIntent(townUrlTemplate), parameter: { $: townParameter } }]
    : [];
  return {
    $: {
      'android:name': `custom.actions.intent.FIND_${id.toUpperCase()}`,
      'app:queryPatterns': `@array/shortcut_${id}_queries`,
    },
    intent: [...townIntents, buildIntent(nearbyUrl)],
  };
}

function buildResourcesByPath(packageName, labelsByLanguage) {
  const labelResources = Object.entries(labelsByLanguage).map(([language, labels]) => [
    `${language === 'en' ? 'values' : `values-${language}`}/shortcut_labels.xml`,
    {
      resources: {
        string: SHORTCUTS.map(({ id }) => ({ $: { name: `shortcut_${id}` }, _: labels[id] })),
      },
    },
  ]);
  const queryArrays = SHORTCUTS.map(({ id, queryPatterns }) => ({
    $: { name: `shortcut_${id}_queries`, translatable: 'false' },
    item: queryPatterns,
  }));
  return {
    ...Object.fromEntries(labelResources),
    'values/shortcut_queries.xml': { resources: { 'string-array': queryArrays } },
    'xml/shortcuts.xml': {
      shortcuts: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:app': 'http://schemas.android.com/apk/res-auto',
        },
        capability: SHORTCUTS.map(buildCapability),
        shortcut: SHORTCUTS.map((shortcut) => buildLauncherShortcut(shortcut, packageName)),
      },
    },
  };
}

async function writeResources(projectRoot, resourcesByPath) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  for (const [relativePath, xml] of Object.entries(resourcesByPath)) {
    await XML.writeXMLAsync({ path: path.join(resourceDirectory, relativePath), xml });
  }
  for (const { id, pinName } of SHORTCUTS) {
    await cp(
      path.join(projectRoot, 'assets', 'pins', `${pinName}.png`),
      path.join(resourceDirectory, 'drawable-nodpi', `shortcut_${id}.png`),
    );
  }
}

/** Adds shortcuts.xml, with launcher shortcuts and the assistant's custom intents. */
export function withAndroidShortcuts(config, { labelsByLanguage }) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const name = 'android.app.shortcuts';
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      await writeResources(
        mod.modRequest.projectRoot,
        buildResourcesByPath(mod.android.package, labelsByLanguage),
      );
      return mod;
    },
  ]);
}
