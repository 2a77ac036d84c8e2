import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { useDependencies } from '../../common/dependencies';
import { useCachedQuery } from '../../common/hooks/useCachedQuery';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { getSettings } from '../services/settingsService';
import { socialKeys } from '../services/socialKeys';

/** The signed-in user's private settings, with an offline copy. */
export function useSettings() {
  const { firebaseClient } = useDependencies();
  const userId = useUserId();
  return useCachedQuery({
    queryKey: socialKeys.settings(userId),
    storageKey: getAccountKey(userId, 'settings'),
    queryFn: () => getSettings(firebaseClient, userId),
    enabled: userId !== null,
  });
}

/** `mutate(input)` calls `writeSettings(firebaseClient, userId, input)`, then reloads the settings. */
export function useSettingsMutation(writeSettings) {
  const { firebaseClient } = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: (input) => writeSettings(firebaseClient, userId, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: socialKeys.settings(userId) }),
  });
}
