import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import { useSignedInAction } from '../../auth/hooks/useSignedInAction';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { playTapHaptic } from '../../common/services/haptics';
import { getAccountKey, readJson, tryWriteJson } from '../../common/storage/jsonStorage';
import { useFavourites } from './useFavourites';

/** Returns `(placeId, isFavourite) => void`, with sign-in for a guest and Undo for a removal. */
export function useSetFavourite() {
  const { t } = useTranslation();
  const { storage } = useDependencies();
  const userId = useUserId();
  const showToast = useShowToast();
  const recordUsage = useRecordUsage();
  const setFavourite = useFavourites((favourites) => favourites.setFavourite);

  async function showVisibilityNoticeOnce() {
    const storageKey = getAccountKey(userId, 'hasSeenFavouriteNotice');
    if (await readJson(storage, storageKey)) return;
    showToast({ icon: 'heart', message: t('favourites.firstSaved') });
    await tryWriteJson(storage, storageKey, true);
  }

  async function handleChange(placeId, isFavourite) {
    playTapHaptic();
    try {
      await setFavourite(placeId, isFavourite);
    } catch {
      showToast({ icon: 'alert-circle', message: t('errors.storageFull') });
      return;
    }
    if (isFavourite) {
      recordUsage('favouriteAdded');
      await showVisibilityNoticeOnce();
    } else {
      showToast({
        icon: 'heart-dislike',
        message: t('favourites.removed'),
        actionLabel: t('common.undo'),
        onAction: () => handleChange(placeId, true),
      });
    }
  }

  return useSignedInAction(handleChange);
}
