import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { placeKeys } from '../services/placeService';
import { confirmVisit, getVisitConfirmation } from '../services/visitService';

export function useOwnVisitConfirmation(placeId) {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();

  return useQuery({
    queryKey: [...placeKeys.byId(placeId), 'visitConfirmation', userId],
    queryFn: () => getVisitConfirmation(firebaseClient, userId, placeId),
    enabled: userId !== null,
  });
}

export function useConfirmVisit(placeId) {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (impactTags) => confirmVisit(firebaseClient, placeId, impactTags),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: placeKeys.byId(placeId) }),
  });
}
