import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../common/components/Banner';
import Chip from '../../common/components/Chip';
import OfflineChip from '../../common/components/OfflineChip';
import { isConnectionError } from '../../common/firebase/errors';
import { spacing } from '../../common/theme/theme';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';

/** What floats under the header: the offline chip, "Search this area" and an unknown town. */
export default function ExploreNotices({
  hasMapMoved,
  onSearchArea,
  failureMessage,
  onDismissFailure,
}) {
  const { t } = useTranslation();
  const { error } = usePlaceSummariesQuery();

  return (
    <View style={styles.notices}>
      {isConnectionError(error) && <OfflineChip />}
      {hasMapMoved && (
        <Chip
          isFloating
          icon="refresh"
          color="accent"
          label={t('explore.searchThisArea')}
          onPress={onSearchArea}
        />
      )}
      {failureMessage !== null && (
        <Banner
          icon="help"
          tone="warning"
          title={failureMessage}
          actionLabel={t('common.close')}
          onAction={onDismissFailure}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', marginTop: spacing.xs },
});
