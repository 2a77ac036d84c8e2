import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ErrorState from '../../common/components/ErrorState';
import SkeletonRows from '../../common/components/SkeletonRows';
import TextButton from '../../common/components/TextButton';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import NoPlacesState from './NoPlacesState';

/** What the sheet shows without rows: the guide is loading, failed to load, or has nothing here. */
export default function AreaEmptyState({ onShowNearest }) {
  const { t } = useTranslation();
  const { data, error, isPending, isFetching, refetch } = usePlaceSummariesQuery();

  if (isPending) return <SkeletonRows />;
  if (!data) {
    return (
      <ErrorState
        isCompact
        title={t('explore.loadFailed')}
        error={error}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  return (
    <NoPlacesState isCompact>
      {onShowNearest && (
        <TextButton label={t('explore.showNearest')} onPress={onShowNearest} style={styles.link} />
      )}
    </NoPlacesState>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: 0 },
});
