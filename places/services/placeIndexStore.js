import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../common/services/concurrency.js';
import { prunePlaceCache } from './placeCache.js';
import { listSummaries, loadStoredShards, syncShards } from './placeIndexService.js';

function getSummaryState(shardsById) {
  const summaries = listSummaries(shardsById);
  const summariesById = new Map();
  summaries.forEach((summary) => summariesById.set(summary.id, summary));
  return { summaries, summariesById };
}

function areSameShards(firstShardsById, secondShardsById) {
  return (
    firstShardsById.size === secondShardsById.size &&
    [...firstShardsById].every(([shardId, shard]) => secondShardsById.get(shardId) === shard)
  );
}

/**
 * Holds the summary of every published place: first the device's copy, then the server's changes.
 * `summaries` keeps its identity until a shard changes. `sync` reports a failure in `syncError`.
 */
export function createPlaceIndexStore(dependencies) {
  const store = createStore(() => ({
    ...getSummaryState(new Map()),
    isLoaded: false,
    hasSynced: false,
    isSyncing: false,
    syncError: null,
    sync: coalesceCalls(syncIndex),
  }));

  const shardsPromise = loadStoredShards(dependencies.storage).then((shardsById) => {
    store.setState({ ...getSummaryState(shardsById), isLoaded: true });
    return shardsById;
  });

  async function downloadChanges() {
    const shardsById = await shardsPromise;
    const previousShardsById = new Map(shardsById);
    try {
      await syncShards(dependencies, shardsById);
    } finally {
      if (!areSameShards(previousShardsById, shardsById)) {
        store.setState(getSummaryState(shardsById));
      }
    }
  }

  async function syncIndex() {
    store.setState({ isSyncing: true });
    try {
      await downloadChanges();
      store.setState({ isSyncing: false, hasSynced: true, syncError: null });
      await prunePlaceCache(dependencies.storage, store.getState().summariesById);
    } catch (syncError) {
      store.setState({ isSyncing: false, syncError });
    }
  }

  return store;
}
