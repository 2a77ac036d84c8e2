import { useMutation, useQueryClient } from '@tanstack/react-query';
import { userKeys } from '../../auth/services/profileService';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { donationKeys } from '../../common/donations/donationService';
import { useToastOnError } from '../../common/hooks/useToastOnError';
import { playSuccessHaptic } from '../../common/services/haptics';
import { usePlaceIndex } from '../../places/hooks/usePlaceIndex';
import { placeKeys } from '../../places/services/placeService';
import { moderationKeys } from '../services/moderationKeys';

const AFFECTED_QUERY_KEYS = [moderationKeys.all, placeKeys.all, userKeys.all, donationKeys.all];

/**
 * A mutation for `runAction`, a function of moderationService. It confirms with the toast
 * `getSuccessMessage(input, result)`, and stays pending until the screen shows the change.
 */
export function useModerationAction(runAction, getSuccessMessage) {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showError = useToastOnError();
  const syncPlaceIndex = usePlaceIndex((index) => index.sync);

  function refreshAffectedData() {
    syncPlaceIndex();
    return Promise.all(
      AFFECTED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  return useMutation({
    mutationFn: (input) => runAction(dependencies, input),
    onSuccess: (result, input) => {
      playSuccessHaptic();
      showToast({ message: getSuccessMessage(input, result) });
      return refreshAffectedData();
    },
    onError: (error) => {
      showError(error);
      // A colleague may have acted first, or only the reply may have been lost.
      refreshAffectedData();
    },
  });
}
