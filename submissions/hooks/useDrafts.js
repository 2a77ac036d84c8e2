import { createStoreContext } from '../../common/createStoreContext';

/** Selects from the state of createDraftStore. */
export const [DraftsContext, useDrafts] = createStoreContext();

export function useDraft(draftId) {
  return useDrafts(({ drafts }) => drafts.find(({ id }) => id === draftId));
}

/** Returns a fraction from 0 to 1 while the draft is being sent, and null otherwise. */
export function useSendProgress(draftId) {
  return useDrafts(({ activeSend }) =>
    activeSend?.draftId === draftId ? activeSend.progress : null,
  );
}
