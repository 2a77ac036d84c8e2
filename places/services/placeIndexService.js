import { decodePlaceSummary, SHARD_COUNT } from '@wendwell/functions/domain/placeIndex';
import { getDocument } from '../../common/firebase/documents.js';
import { runConcurrently } from '../../common/services/concurrency.js';
import { readJson, removeKeys, tryWriteJson } from '../../common/storage/jsonStorage.js';

// `shardsById` is a Map from a shard id to `{ version, summaries }`.

const SHARD_IDS = Array.from({ length: SHARD_COUNT }, (_, index) => String(index));
const DOWNLOAD_CONCURRENCY = 8;
const DOWNLOAD_TIMEOUT_MS = 45_000;

function getShardKey(shardId) {
  return `placeIndexShard:${shardId}`;
}

function decodeShard({ version, summariesByPlaceId = {} }) {
  const summaries = Object.keys(summariesByPlaceId).map((placeId) =>
    decodePlaceSummary(placeId, summariesByPlaceId[placeId]),
  );
  return { version, summaries };
}

/** Resolves to `shardsById` from the device. A missing or corrupt shard is left out. */
export async function loadStoredShards(storage) {
  const results = await Promise.allSettled(
    SHARD_IDS.map(async (shardId) => [
      shardId,
      decodeShard(await readJson(storage, getShardKey(shardId))),
    ]),
  );
  return new Map(results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value));
}

/**
 * Updates `shardsById`, and the device's copy, to match the server's manifest. Shards are stored
 * one by one, so a download that fails midway resumes at the next call.
 */
export async function syncShards({ firebaseClient, storage }, shardsById) {
  const manifest = await getDocument(firebaseClient, 'placeIndex/manifest');
  const versionsByShardId = manifest?.versionsByShardId ?? {};
  const outdatedShardIds = SHARD_IDS.filter(
    (shardId) => shardsById.get(shardId)?.version !== versionsByShardId[shardId],
  );

  await runConcurrently(outdatedShardIds, DOWNLOAD_CONCURRENCY, async (shardId) => {
    const shard = await getDocument(firebaseClient, `placeIndexShards/${shardId}`, {
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (shard) {
      shardsById.set(shardId, decodeShard(shard));
      await tryWriteJson(storage, getShardKey(shardId), shard);
    } else {
      shardsById.delete(shardId);
      await removeKeys(storage, [getShardKey(shardId)]);
    }
  });
}

/** Returns the summaries of all shards, in an order that does not depend on download order. */
export function listSummaries(shardsById) {
  return [].concat(...SHARD_IDS.map((shardId) => shardsById.get(shardId)?.summaries ?? []));
}
