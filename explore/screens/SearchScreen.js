import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BackButton from '../../common/components/BackButton';
import Chip from '../../common/components/Chip';
import ChipRow from '../../common/components/ChipRow';
import Screen from '../../common/components/Screen';
import SearchInput from '../../common/components/SearchInput';
import { useOpenExplore } from '../../common/hooks/useOpenExplore';
import { useRecordUsage } from '../../common/hooks/useRecordUsage';
import { spacing } from '../../common/theme/theme';
import ImpactTagChips from '../../places/components/ImpactTagChips';
import { useUserLocation } from '../../places/hooks/useUserLocation';
import SearchFilterSheet from '../components/SearchFilterSheet';
import SearchResults from '../components/SearchResults';
import SearchSuggestions from '../components/SearchSuggestions';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearchResults } from '../hooks/useSearchResults';

const NO_FILTERS = { category: null, impactTags: [] };

function hasActiveFilter({ category, impactTags }) {
  return category !== null || impactTags.length > 0;
}

function parseParams({ category = null, shouldOpenFilters = false } = {}) {
  return { initialFilters: { ...NO_FILTERS, category }, shouldOpenFilters };
}

export default function SearchScreen({ route }) {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const { initialFilters, shouldOpenFilters } = parseParams(route.params);
  const [queryText, setQueryText] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const [isFiltering, setIsFiltering] = useState(shouldOpenFilters);
  const { position } = useUserLocation();
  const { addRecentSearch } = useRecentSearches();
  const recordUsage = useRecordUsage();
  // Typing stays responsive while the rows of the previous keystroke render.
  const deferredQueryText = useDeferredValue(queryText);
  const { places, towns } = useSearchResults(deferredQueryText, filters, position);
  const hasCriteria = deferredQueryText.trim() !== '' || hasActiveFilter(filters);

  function recordSearch() {
    addRecentSearch(queryText);
    recordUsage('searchUsed');
  }

  function handleOpenTown({ bounds }) {
    recordSearch();
    openExplore({ bounds, category: filters.category });
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <BackButton />
        <SearchInput
          autoFocus={!shouldOpenFilters}
          value={queryText}
          onChangeText={setQueryText}
          onSubmitEditing={recordSearch}
          placeholder={t('search.placeholder')}
          style={styles.input}
        />
      </View>
      {/* The key returns the row to its start, where the selected tags are. */}
      <ChipRow key={filters.impactTags.length}>
        <Chip
          icon="chevron-down"
          label={filters.category ? t(`categories.${filters.category}`) : t('placeForm.category')}
          isSelected={filters.category !== null}
          onPress={() => setIsFiltering(true)}
        />
        <ImpactTagChips
          isSelectedFirst
          selectedTags={filters.impactTags}
          onChange={(impactTags) => setFilters({ ...filters, impactTags })}
        />
      </ChipRow>
      {hasCriteria ? (
        <SearchResults
          places={places}
          towns={towns}
          userPosition={position}
          onOpenPlace={recordSearch}
          onOpenTown={handleOpenTown}
          onClearFilters={hasActiveFilter(filters) && (() => setFilters(NO_FILTERS))}
        />
      ) : (
        <SearchSuggestions
          onSelectQuery={setQueryText}
          onSelectTag={(tag) => setFilters({ ...filters, impactTags: [tag] })}
        />
      )}
      {isFiltering && (
        <SearchFilterSheet
          filters={filters}
          resultCount={hasCriteria ? places.length : null}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.lg,
  },
  input: { flex: 1 },
});
