import configPlugins from 'expo/config-plugins.js';

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size on Android, which is 6 MB by default. */
export function withAsyncStorageSize(config, { megabytes }) {
  return configPlugins.withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(megabytes) },
    ];
    return mod;
  });
}
