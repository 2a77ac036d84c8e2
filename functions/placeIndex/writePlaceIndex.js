import { randomUUID } from 'node:crypto';

import { groupBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { encodePlaceSummary, getShardId } from '../domain/placeIndex.js';

function getSummaryUpdate(place) {
  return place.status === 'published'
    ? encodePlaceSummary({ ...place, publishedAt: place.publishedAt.toMillis() })
    : FieldValue.delete();
}

/**
 * Adds index writes to `writer`, the Transaction or WriteBatch that also writes `places`.
 * Each place is `{ id, ...fields }` as stored after that write, with `publishedAt` a Timestamp.
 * A published place's summary is set and any other place's is removed. Nothing is read.
 */
export function writePlaceIndex(firestore, writer, places) {
  if (places.length === 0) return;
  const placesByShardId = groupBy(places, (place) => getShardId(place.id));
  const versionsByShardId = {};

  for (const [shardId, shardPlaces] of Object.entries(placesByShardId)) {
    const version = randomUUID();
    const summariesByPlaceId = Object.fromEntries(
      shardPlaces.map((place) => [place.id, getSummaryUpdate(place)]),
    );
    writer.set(
      firestore.doc(`placeIndexShards/${shardId}`),
      { summariesByPlaceId, version, updatedAt: FieldValue.serverTimestamp() },
      { merge: true },
    );
    versionsByShardId[shardId] = version;
  }
  writer.set(firestore.doc('placeIndex/manifest'), { versionsByShardId }, { merge: true });
}
