import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import ErrorBanner from '../../../common/components/ErrorBanner';
import SectionHeader from '../../../common/components/SectionHeader';
import Skeleton from '../../../common/components/Skeleton';
import { spacing } from '../../../common/theme/theme';
import PlaceSubmitter from './PlaceSubmitter';

/** The part of Place Detail that the summary lacks, with its own loading and error states. */
export default function PlaceDescription({ placeQuery }) {
  const { t } = useTranslation();
  const { data: place, isPending, error, refetch } = placeQuery;

  if (!place && !isPending) {
    return <ErrorBanner title={t('places.detailsFailed')} error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('places.whyItMatters')} />
      {place ? (
        <>
          <AppText selectable>{place.description}</AppText>
          <PlaceSubmitter place={place} />
        </>
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.lines}>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  lines: { gap: spacing.md, paddingVertical: spacing.sm },
});
