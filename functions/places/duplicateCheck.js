import { uniqBy } from 'es-toolkit';
import { DUPLICATE_RADIUS_KM, isLikelyDuplicate } from '../domain/duplicates.js';
import { getGeohashRanges } from '../domain/geo.js';
import { placeContentSchema } from '../domain/place.js';

const MAX_MATCH_COUNT = 5;

/** Returns the published and pending places that are likely the same as `candidate`. */
export async function findLikelyDuplicates(firestore, candidate) {
  const snapshots = await Promise.all(
    getGeohashRanges(candidate, DUPLICATE_RADIUS_KM).map(([start, end]) =>
      firestore
        .collection('places')
        .where('status', 'in', ['published', 'pending'])
        .orderBy('geohash')
        .startAt(start)
        .endAt(end)
        .get(),
    ),
  );
  const nearbyPlaces = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .map((document) => ({ id: document.id, ...document.data() }));
  return uniqBy(nearbyPlaces, (place) => place.id)
    .filter((place) => place.id !== candidate.id && isLikelyDuplicate(candidate, place))
    .slice(0, MAX_MATCH_COUNT);
}

export const findDuplicatePlaces = {
  access: 'user',
  inputSchema: placeContentSchema.pick({
    name: true,
    category: true,
    town: true,
    lat: true,
    lng: true,
  }),
  dailyLimit: 500,
  async handler({ firestore }, candidate) {
    const duplicates = await findLikelyDuplicates(firestore, candidate);
    return {
      matches: duplicates.map(({ id, name, status }) => ({
        name,
        placeId: status === 'published' ? id : null,
      })),
    };
  },
};
