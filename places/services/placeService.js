import { documentIdSchema } from '@wendwell/functions/domain/documentId';
import {
  filterWithinRadius,
  getGeohash,
  getGeohashRanges,
  sortByDistance,
} from '@wendwell/functions/domain/geo';
import { orderBy, where } from 'firebase/firestore/lite';
import { getDocument, getDocumentPage } from '../../common/firebase/documents.js';
import { getErrorCode } from '../../common/firebase/errors.js';
import { runConcurrently } from '../../common/services/concurrency.js';
import { cachePlace, findStalePlaceIds, readStoredPlace, removeStoredPlace } from './placeCache.js';

const RANGE_PAGE_SIZE = 50;
const PREFETCH_PLACE_COUNT = 5;
const PREFETCH_MAX_RADIUS_KM = 50;
const FETCH_CONCURRENCY = 4;

export const placeKeys = {
  all: ['places'],
  byId: (placeId) => ['places', placeId],
  stored: (placeId) => ['places', placeId, 'stored'],
};

/** Resolves to null when the place does not exist or the user may not read it. */
async function getPlace(firebaseClient, placeId) {
  if (!documentIdSchema.safeParse(placeId).success) return null;
  try {
    return await getDocument(firebaseClient, `places/${placeId}`);
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  }
}

/** Resolves to the server's place, or null, and updates the device's copy to match. */
export async function fetchPlace({ firebaseClient, storage }, placeId) {
  const place = await getPlace(firebaseClient, placeId);
  // The cache is shared by all accounts on the device, so it holds published places only.
  if (place?.status === 'published') await cachePlace(storage, place);
  else await removeStoredPlace(storage, placeId);
  return place;
}

/** Like fetchPlace. A view without a connection also restarts the stored copy's 30 days. */
export async function fetchViewedPlace(dependencies, placeId) {
  try {
    return await fetchPlace(dependencies, placeId);
  } catch (error) {
    const storedPlace = await readStoredPlace(dependencies.storage, placeId);
    if (storedPlace) await cachePlace(dependencies.storage, storedPlace);
    throw error;
  }
}

export async function refreshStalePlaces(dependencies, placeIds) {
  const stalePlaceIds = await findStalePlaceIds(dependencies.storage, placeIds);
  await runConcurrently(stalePlaceIds, FETCH_CONCURRENCY, (id) => fetchPlace(dependencies, id));
}

async function queryGeohashRange(firebaseClient, [start, end]) {
  const constraints = [
    where('status', '==', 'published'),
    where('geohash', '>=', start),
    where('geohash', '<=', end),
    orderBy('geohash'),
  ];
  const places = [];
  let cursor = null;
  do {
    const page = await getDocumentPage(firebaseClient, 'places', constraints, {
      cursor,
      pageSize: RANGE_PAGE_SIZE,
    });
    places.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return places;
}

/** Resolves to the published places within `radiusKm`, at most 500, of `center`. */
export async function queryPlacesWithinRadius(firebaseClient, center, radiusKm) {
  const placesByRange = await Promise.all(
    getGeohashRanges(center, radiusKm).map((range) => queryGeohashRange(firebaseClient, range)),
  );
  const placesById = new Map(placesByRange.flat().map((place) => [place.id, place]));
  return filterWithinRadius([...placesById.values()], center, radiusKm);
}

/** Caches the places nearest to `center`, so that they open at once and offline. */
export async function prefetchNearestPlaces({ firebaseClient, storage }, summaries, center) {
  const nearbySummaries = filterWithinRadius(summaries, center, PREFETCH_MAX_RADIUS_KM);
  const nearestSummaries = sortByDistance(nearbySummaries, center).slice(0, PREFETCH_PLACE_COUNT);
  const stalePlaceIds = await findStalePlaceIds(
    storage,
    nearestSummaries.map(({ id }) => id),
  );
  const staleSummaries = nearestSummaries.filter(({ id }) => stalePlaceIds.includes(id));

  // One range for each place, because the ranges of a circle around `center` can cover a whole city.
  const geohashes = [...new Set(staleSummaries.map(getGeohash))];
  const placesByRange = await Promise.all(
    geohashes.map((geohash) => queryGeohashRange(firebaseClient, [geohash, geohash])),
  );
  await Promise.all(placesByRange.flat().map((place) => cachePlace(storage, place)));
}
