export const SHARD_COUNT = 32;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the id, '0' to '31', of the shard that holds `placeId`. Stored data depends on this hash. */
export function getShardId(placeId) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < placeId.length; index += 1) {
    hash = Math.imul(hash ^ placeId.charCodeAt(index), FNV_PRIME);
  }
  return String((hash >>> 16) % SHARD_COUNT);
}

/**
 * Returns the summary of `place` as a JSON array. `place.publishedAt` is in epoch milliseconds.
 * Installed apps decode by position, so new fields are only ever appended.
 */
export function encodePlaceSummary(place) {
  return JSON.stringify([
    place.name,
    place.town,
    place.countryCode,
    place.category,
    place.impactTags,
    place.lat,
    place.lng,
    place.photoUrls[0] ?? null,
    place.priceFrom ?? null,
    place.currency ?? null,
    place.publishedAt,
  ]);
}

/** Returns the PlaceSummary in `text`. Throws when `text` is not an encoded summary. */
export function decodePlaceSummary(placeId, text) {
  const fields = JSON.parse(text);
  if (typeof fields?.[0] !== 'string' || typeof fields[6] !== 'number') {
    throw new TypeError(`text is not an encoded place summary for placeId ${placeId}`);
  }
  return {
    id: placeId,
    name: fields[0],
    town: fields[1],
    countryCode: fields[2],
    category: fields[3],
    impactTags: fields[4],
    lat: fields[5],
    lng: fields[6],
    coverPhotoUrl: fields[7],
    priceFrom: fields[8],
    currency: fields[9],
    publishedAt: fields[10],
  };
}
