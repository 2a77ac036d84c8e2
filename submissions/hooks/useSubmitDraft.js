import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { useDependencies } from '../../common/dependencies';
import { findDuplicatePlaces } from '../services/submissionService';
import { useDrafts } from './useDrafts';

/** `submitDraft` validates `form` and queues it, unless it finds `duplicates`. `queueSubmission` skips that check. */
export function useSubmitDraft(form, draftId) {
  const navigation = useNavigation();
  const { firebaseClient } = useDependencies();
  const isOnline = useIsOnline();
  const queueDraft = useDrafts((state) => state.queueDraft);

  const queueing = useMutation({ mutationFn: () => queueDraft(draftId, form.getValues()) });
  const duplicateCheck = useMutation({
    mutationFn: async (content) => (isOnline ? findDuplicatePlaces(firebaseClient, content) : []),
  });

  // Validates again, because the form stays editable during the duplicate check.
  const queueSubmission = form.handleSubmit(() => {
    duplicateCheck.reset();
    queueing.mutate(undefined, {
      onSuccess: () => navigation.replace('SubmissionStatus', { draftId }),
    });
  });

  const submitDraft = form.handleSubmit((content) => {
    duplicateCheck.mutate(content, {
      onSuccess: (duplicates) => {
        if (duplicates.length === 0) queueSubmission();
      },
    });
  });

  return {
    submitDraft,
    queueSubmission,
    duplicates: duplicateCheck.data ?? [],
    dismissDuplicates: duplicateCheck.reset,
    isPending: duplicateCheck.isPending || queueing.isPending,
    error: queueing.error,
  };
}
