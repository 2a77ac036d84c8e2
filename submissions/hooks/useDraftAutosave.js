import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDraft, useDrafts } from './useDrafts';

/** The prefilled location alone does not make a draft. */
function hasUserInput({ name, description, website, partnerUrl, photos }) {
  return photos.length > 0 || [name, description, website, partnerUrl].some((text) => text.trim());
}

/** Stores the values of `form` as the draft `draftId` on every change. */
export function useDraftAutosave({ subscribe }, draftId) {
  const saveDraft = useDrafts((state) => state.saveDraft);
  const draft = useDraft(draftId);
  const { mutate, error } = useMutation({
    mutationFn: (values) => saveDraft(draftId, values),
    gcTime: 0,
  });

  const handleChange = useEffectEvent((values) => {
    if (draft ? !draft.isQueued : hasUserInput(values)) mutate({ ...values });
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => handleChange(values) }),
    [subscribe],
  );

  return { isSaved: draft !== undefined && !error, error };
}
