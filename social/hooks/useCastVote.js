import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { userKeys } from '../../auth/services/profileService';
import { useDependencies } from '../../common/dependencies';
import { getErrorReason } from '../../common/firebase/errors';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { playTapHaptic } from '../../common/services/haptics';
import { castVote, votingKeys } from '../services/votingService';

/** `mutate({ placeId, decision, reason })` saves or replaces the user's vote. */
export function useCastVote() {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const recordUsage = useRecordUsage();
  const userId = useUserId();

  return useMutation({
    mutationFn: (vote) => castVote(firebaseClient, vote),
    onSuccess: () => {
      playTapHaptic();
      recordUsage('voteCast');
    },
    onError: (error) => {
      if (getErrorReason(error) === 'notEligibleToVote') {
        queryClient.invalidateQueries({ queryKey: userKeys.own(userId) });
      }
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: votingKeys.ownVotes(userId) });
    },
  });
}
