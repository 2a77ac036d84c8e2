import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../auth/hooks/useSession';
import { updateProfile, userKeys } from '../../auth/services/profileService';
import { useDependencies } from '../../common/dependencies';

export function useUpdateProfile() {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();

  return useMutation({
    mutationFn: (values) => updateProfile(dependencies, userId, values),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: userKeys.byId(userId) }),
  });
}
