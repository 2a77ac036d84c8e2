import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import ErrorBanner from '../../common/components/ErrorBanner';
import Skeleton from '../../common/components/Skeleton';
import TextButton from '../../common/components/TextButton';
import { radii, spacing } from '../../common/theme/theme';

const COLLAPSED_REMARK_COUNT = 3;

/** The first few items of `query.data`, inside a card, with a button that shows the rest. */
export default function RemarkList({ query, emptyText, renderRemark }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.isPending) return <Skeleton height={54} radius={radii.input} />;
  if (!query.data) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) return <AppText variant="secondary">{emptyText}</AppText>;

  const items = isExpanded ? query.data : query.data.slice(0, COLLAPSED_REMARK_COUNT);
  const hiddenCount = query.data.length - items.length;
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item.id}>{renderRemark(item)}</View>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('moderation.showMore', { value: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
