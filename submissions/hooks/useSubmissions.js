import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import {
  countPendingSubmissions,
  getSubmissionPage,
  submissionKeys,
  withdrawPlace,
} from '../services/submissionService';

export function useSubmissions() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  return usePagedQuery({
    queryKey: submissionKeys.list(userId),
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
    onSuccess: () => queryClient.invalidateQueries({ queryKey: submissionKeys.all }),
  });
}
