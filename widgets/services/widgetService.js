import { getLocales } from 'expo-localization';
import { readJson, tryWriteJson } from '../../common/storage/jsonStorage';
import { createPlaceIndexStore } from '../../places/services/placeIndexStore';
import { buildWidgetSnapshot } from './widgetSnapshot';

const SNAPSHOT_KEY = 'widgetSnapshot';
const POSITION_KEY = 'widgetPosition';

/** Resolves to the last snapshot, or to one in the `noData` state. */
export async function readWidgetSnapshot({ storage }) {
  const snapshot = await readJson(storage, SNAPSHOT_KEY);
  return { ...buildWidgetSnapshot({ summaries: [] }), ...snapshot };
}

/** The app has no background location access, so the last foreground position stands in for it. */
async function resolvePosition({ location, storage }, currentPosition) {
  const isGranted = (await location.getPermission()) === 'granted';
  const position = isGranted ? (currentPosition ?? (await readJson(storage, POSITION_KEY))) : null;
  await tryWriteJson(storage, POSITION_KEY, position);
  return position;
}

export async function updateWidgets(dependencies, summaries, currentPosition) {
  const snapshot = buildWidgetSnapshot({
    summaries,
    position: await resolvePosition(dependencies, currentPosition),
    measurementSystem: getLocales()[0].measurementSystem,
  });
  await tryWriteJson(dependencies.storage, SNAPSHOT_KEY, snapshot);
  await dependencies.widgets.update(snapshot);
}

/** The background task. When the server is unreachable, it uses the device's copy of the index. */
export async function syncWidgets(dependencies) {
  const indexStore = createPlaceIndexStore(dependencies);
  await indexStore.getState().sync();
  await updateWidgets(dependencies, indexStore.getState().summaries, null);
}
