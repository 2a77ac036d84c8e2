import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../common/components/ToastProvider';
import { useDependencies } from '../../common/dependencies';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import { useLocateUser, useUserLocation } from '../../places/hooks/useUserLocation';

/**
 * `centerOnUser` asks for the position and centres the map on it. When the permission was granted
 * earlier, the map also starts there, unless an area has been chosen in the meantime.
 */
export function useExploreLocate({ isAreaChosen, showNearby }) {
  const { t } = useTranslation();
  const { location } = useDependencies();
  const showToast = useShowToast();
  const { position } = useUserLocation();
  const locateUser = useLocateUser();
  const isIndexPending = usePlaceSummariesQuery().isPending;
  const shouldStartNearby = position !== null && !isAreaChosen && !isIndexPending;
  const startNearby = useEffectEvent(() => showNearby(position));

  useEffect(() => {
    if (shouldStartNearby) startNearby();
  }, [shouldStartNearby]);

  function handleLocated(userLocation) {
    if (userLocation.position) {
      showNearby(userLocation.position);
      return;
    }
    showToast({
      icon: 'navigate',
      message: t('explore.locationDenied'),
      actionLabel: t('common.settings'),
      onAction: () => location.openSettings(),
    });
  }

  function centerOnUser() {
    locateUser.mutate(undefined, {
      onSuccess: handleLocated,
      onError: () => showToast({ icon: 'alert-circle', message: t('explore.positionUnavailable') }),
    });
  }

  return { centerOnUser, isLocating: locateUser.isPending };
}
