import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import SectionHeader from '../../common/components/SectionHeader';
import { spacing } from '../../common/theme/theme';
import { IMPACT_TAG_ICONS } from '../../places/services/impactTagIcons';
import { useRecentSearches } from '../hooks/useRecentSearches';

/** What Search shows before anything is typed: recent searches, and the impact tags explained. */
export default function SearchSuggestions({ onSelectQuery, onSelectTag }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { recentSearches, clearRecentSearches } = useRecentSearches();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {recentSearches.length > 0 && (
        <>
          <SectionHeader
            title={t('search.recent')}
            actionLabel={t('search.clearRecent')}
            onAction={clearRecentSearches}
          />
          <ListGroup>
            {recentSearches.map((text) => (
              <ListRow
                key={text}
                icon="time-outline"
                tone="neutral"
                title={text}
                onPress={() => onSelectQuery(text)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title={t('search.browseByImpact')} />
      <ListGroup>
        {Object.entries(IMPACT_TAG_ICONS).map(([tag, icon]) => (
          <ListRow
            key={tag}
            icon={icon}
            title={t(`impactTags.${tag}.label`)}
            subtitle={t(`impactTags.${tag}.explanation`)}
            onPress={() => onSelectTag(tag)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
