import { withTimeout } from '../../common/firebase/withTimeout.js';
import { runConcurrently } from '../../common/services/concurrency.js';
import { savePlace } from '../../places/services/placeCache.js';
import { queryPlacesWithinRadius } from '../../places/services/placeService.js';
import { filterByArea, getAreaRadiusKm } from './exploreArea.js';

const PHOTO_CONCURRENCY = 4;
const PHOTO_TIMEOUT_MS = 30_000;
// The share of the progress bar that is complete after each step.
const PROGRESS_AFTER = { places: 0.15, photos: 0.55 };

export function getAreaDirectory(areaId) {
  return `offlineAreas/${areaId}`;
}

export function getThumbnailPath(areaId, photoUrl) {
  return `${getAreaDirectory(areaId)}/${photoUrl.split('/').at(-1)}.jpg`;
}

function assertNotAborted(signal) {
  if (signal.aborted) throw new Error('The area download was aborted');
}

async function downloadPlaces({ firebaseClient, storage }, area) {
  const nearbyPlaces = await queryPlacesWithinRadius(
    firebaseClient,
    area.center,
    getAreaRadiusKm(area),
  );
  const places = filterByArea(nearbyPlaces, area);
  await Promise.all(places.map((place) => savePlace(storage, place)));
  return places;
}

async function downloadThumbnails(
  { config, files },
  area,
  photoUrls,
  { signal, onChange, onProgress },
) {
  const byteCountsByPhotoUrl = { ...area.byteCountsByPhotoUrl };
  let completedCount = 0;

  await runConcurrently(photoUrls, PHOTO_CONCURRENCY, async (photoUrl) => {
    assertNotAborted(signal);
    const path = getThumbnailPath(area.id, photoUrl);
    if (!byteCountsByPhotoUrl[photoUrl] || !(await files.getUri(path))) {
      const url = `${config.webBaseUrl}${photoUrl}/thumbnail`;
      byteCountsByPhotoUrl[photoUrl] = await withTimeout(
        files.downloadFile(url, path),
        PHOTO_TIMEOUT_MS,
      );
      onChange({ byteCountsByPhotoUrl: { ...byteCountsByPhotoUrl } });
    }
    completedCount += 1;
    onProgress(completedCount / photoUrls.length);
  });

  for (const photoUrl of Object.keys(byteCountsByPhotoUrl).filter(
    (url) => !photoUrls.includes(url),
  )) {
    await files.removeFile(getThumbnailPath(area.id, photoUrl));
    delete byteCountsByPhotoUrl[photoUrl];
  }
  onChange({ byteCountsByPhotoUrl });
}

/** The previous pack is removed only once its replacement is complete. */
async function downloadMapPack({ map }, area, { signal, onChange, onProgress }) {
  const name = `${area.id}-${Date.now()}`;
  const { byteCount } = await map.downloadPack({
    name,
    bounds: area.bounds,
    signal,
    onProgress,
  });
  onChange({ mapPack: { name, byteCount } });
  if (area.mapPack) await map.removePack(area.mapPack.name);
}

/**
 * Downloads the places, cover thumbnails and map of `area`. `options.onChange(fields)` reports each
 * finished part, so that a failed or aborted download keeps it and the next one skips its photos.
 */
export async function downloadOfflineArea(dependencies, area, options) {
  const { signal, onChange, onProgress } = options;
  const getStepOptions = (start, end) => ({
    ...options,
    onProgress: (fraction) => onProgress(start + fraction * (end - start)),
  });

  const places = await downloadPlaces(dependencies, area);
  onChange({ placeIds: places.map(({ id }) => id), placeByteCount: JSON.stringify(places).length });
  onProgress(PROGRESS_AFTER.places);

  const photoUrls = [...new Set(places.map((place) => place.photoUrls[0]).filter(Boolean))];
  await downloadThumbnails(
    dependencies,
    area,
    photoUrls,
    getStepOptions(PROGRESS_AFTER.places, PROGRESS_AFTER.photos),
  );
  assertNotAborted(signal);

  if (dependencies.map.isAvailable)
    await downloadMapPack(dependencies, area, getStepOptions(PROGRESS_AFTER.photos, 1));
  onChange({ savedAt: Date.now() });
}
