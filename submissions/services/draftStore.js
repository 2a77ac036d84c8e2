import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { getErrorReason, isRefusal } from '../../common/firebase/errors.js';
import { coalesceCalls } from '../../common/services/concurrency.js';
import { getAccountDirectory } from '../../common/storage/accountData.js';
import { getAccountKey, readJsonByPrefix, writeJson } from '../../common/storage/jsonStorage.js';
import { sendDraft } from './sendDraft.js';

const NEW_DRAFT_FIELDS = { isQueued: false, refusal: null, uploadsByPhotoId: {} };

export function getDraftDirectory(userId, draftId) {
  return `${getAccountDirectory(userId)}/drafts/${draftId}`;
}

/**
 * Holds the drafts of `userId`, one storage key each, and sends the queued ones. A draft is
 * `{ id, values, isQueued, refusal, uploadsByPhotoId, updatedAt }`, where `refusal` is the
 * `{ code, reason }` for which it left the queue. `activeSend` is `{ draftId, progress }` or null.
 * `sync` reports a failure in `syncError`, and calls `onSent` for each place that it created.
 */
export function createDraftStore(dependencies, userId, onSent) {
  const { storage, files } = dependencies;
  const keyPrefix = getAccountKey(userId, 'draft:');
  const writeLock = new Mutex();

  const store = createStore(() => ({
    drafts: [],
    activeSend: null,
    syncError: null,
    saveDraft: (id, values) => writeDraft(id, { values, updatedAt: Date.now() }),
    queueDraft,
    removeDraft,
    sync: coalesceCalls(sendQueuedDrafts),
  }));

  const loadPromise = readJsonByPrefix(storage, keyPrefix).then((drafts) => {
    store.setState({ drafts: sortByRecency(drafts.filter((draft) => draft.values)) });
  });

  function getDraft(draftId) {
    return store.getState().drafts.find(({ id }) => id === draftId);
  }

  function getOtherDrafts(draftId) {
    return store.getState().drafts.filter(({ id }) => id !== draftId);
  }

  /** Rejects, and leaves the state as it is, when the device cannot store the draft. */
  async function writeDraft(id, fields) {
    await loadPromise;
    // Without the lock, an autosave could overwrite the `isQueued` of a write still in progress.
    await writeLock.acquire();
    try {
      const draft = { ...NEW_DRAFT_FIELDS, ...getDraft(id), ...fields, id };
      await writeJson(storage, keyPrefix + id, draft);
      store.setState({ drafts: sortByRecency([draft, ...getOtherDrafts(id)]) });
    } finally {
      writeLock.release();
    }
  }

  /** Resolves once the draft is stored as queued. Sending continues in the background. */
  async function queueDraft(id, values) {
    await writeDraft(id, { values, isQueued: true, refusal: null, updatedAt: Date.now() });
    store.getState().sync();
  }

  async function removeDraft(draftId) {
    await storage.removeItem(keyPrefix + draftId);
    store.setState({ drafts: getOtherDrafts(draftId) });
    await files.removeDirectory(getDraftDirectory(userId, draftId));
  }

  async function sendQueuedDraft(draft) {
    const onProgress = (progress) =>
      store.setState({ activeSend: { draftId: draft.id, progress } });
    const onUpload = (photoId, upload) =>
      writeDraft(draft.id, {
        uploadsByPhotoId: { ...getDraft(draft.id).uploadsByPhotoId, [photoId]: upload },
      });

    onProgress(0);
    try {
      await sendDraft(dependencies, userId, draft, { onUpload, onProgress });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refusal = { code: error.code ?? null, reason: getErrorReason(error) };
      await writeDraft(draft.id, { isQueued: false, refusal, uploadsByPhotoId: {} });
      return;
    }
    onSent();
    await removeDraft(draft.id);
  }

  async function sendQueuedDrafts() {
    await loadPromise;
    const findOldestQueuedDraft = () =>
      store.getState().drafts.findLast(({ isQueued }) => isQueued);
    try {
      while (findOldestQueuedDraft()) await sendQueuedDraft(findOldestQueuedDraft());
      store.setState({ activeSend: null, syncError: null });
    } catch (syncError) {
      store.setState({ activeSend: null, syncError });
    }
  }

  return store;
}

function sortByRecency(drafts) {
  return drafts.sort((first, second) => second.updatedAt - first.updatedAt);
}
