import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import OfflineAreaCard from '../components/OfflineAreaCard';
import { useOfflineAreas, useVisibleOfflineAreas } from '../hooks/useOfflineAreas';

export default function OfflineAreasScreen() {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const areas = useVisibleOfflineAreas();
  const removeArea = useOfflineAreas((state) => state.removeArea);
  const [areaToDelete, setAreaToDelete] = useState(null);
  const deletion = useMutation({
    mutationFn: () => removeArea(areaToDelete.id),
    onSuccess: () => setAreaToDelete(null),
  });

  return (
    <Screen title={t('offlineAreas.title')}>
      {areas.map((area) => (
        <OfflineAreaCard
          key={area.id}
          area={area}
          onOpen={() => openExplore({ bounds: area.bounds })}
          onDelete={() => setAreaToDelete(area)}
        />
      ))}
      {areas.length === 0 && (
        <EmptyState
          icon="cloud-download-outline"
          title={t('offlineAreas.emptyTitle')}
          message={t('offlineAreas.emptyMessage')}
          actionLabel={t('offlineAreas.openMap')}
          onAction={openExplore}
        />
      )}
      {areaToDelete && (
        <ConfirmSheet
          title={t('offlineAreas.deleteTitle', { name: areaToDelete.name })}
          message={t('offlineAreas.deleteMessage')}
          confirmLabel={t('offlineAreas.deleteArea')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onClose={() => setAreaToDelete(null)}
        />
      )}
    </Screen>
  );
}
