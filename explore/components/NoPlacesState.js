import { useTranslation } from 'react-i18next';
import EmptyState from '../../common/components/EmptyState';
import { useOpenAddPlace } from '../../places/hooks/useOpenAddPlace';

export default function NoPlacesState(emptyStateProps) {
  const { t } = useTranslation();
  const openAddPlace = useOpenAddPlace();

  return (
    <EmptyState
      icon="map-outline"
      title={t('explore.noPlaces')}
      message={t('explore.noPlacesHint')}
      actionLabel={t('explore.suggestPlace')}
      actionIcon="add"
      onAction={openAddPlace}
      {...emptyStateProps}
    />
  );
}
