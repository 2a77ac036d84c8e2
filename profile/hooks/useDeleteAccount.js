import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import { deleteAccount } from '../../auth/services/authService';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { OfflineAreasContext } from '../../explore/hooks/useOfflineAreas';

/** `mutate(password)` deletes the account and its data on the device. Omit `password` for Google. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const userId = useUserId();
  const showToast = useShowToast();
  const offlineAreaStore = useContext(OfflineAreasContext);

  return useMutation({
    mutationFn: async (password) => {
      await deleteAccount(dependencies, password);
      const { areas, removeArea } = offlineAreaStore.getState();
      for (const area of areas.filter(({ ownerId }) => ownerId === userId))
        await removeArea(area.id);
    },
    onSuccess: () => showToast({ message: t('deleteAccount.done') }),
  });
}
