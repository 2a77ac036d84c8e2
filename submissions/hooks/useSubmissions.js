import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { useCachedPagedQuery } from '../../common/hooks/useCachedPagedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import {
  countPendingSubmissions,
  getSubmissionPage,
  submissionKeys,
  withdrawPlace,
} from '../services/submissionService';

export function useSubmissions() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  return useCachedPagedQuery({
    queryKey: submissionKeys.list(userId),
    storageKey: getAccountKey(userId, 'submissions'),
    getPage: (cursor) => getSubmissionPage(firebaseClient, userId, cursor),
    staleTime: 0,
  });
}

export function usePendingSubmissionCount() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  return useQuery({
    queryKey: submissionKeys.pendingCount(userId),
    queryFn: () => countPendingSubmissions(firebaseClient, userId),
  });
}

export function useWithdrawPlace() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (placeId) => withdrawPlace(firebaseClient, placeId),
    // After an error too: the reply may have been lost, or a moderator may have decided first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: submissionKeys.all }),
  });
}
