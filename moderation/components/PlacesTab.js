import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../common/components/Card';
import Chip from '../../common/components/Chip';
import ChipRow from '../../common/components/ChipRow';
import EmptyState from '../../common/components/EmptyState';
import QueryList from '../../common/components/QueryList';
import SearchInput from '../../common/components/SearchInput';
import Tag from '../../common/components/Tag';
import { spacing } from '../../common/theme/theme';
import { formatDate } from '../../common/translations/formatters';
import PlaceStatusTag from '../../places/components/PlaceStatusTag';
import { useModeratedPlaceSearch } from '../hooks/useModeratedPlaceSearch';
import { useModerationList } from '../hooks/useModerationQueries';
import { getPlacePageByStatus, getUnconfirmedPlacePage } from '../services/queueService';
import ModeratedPlaceRow from './ModeratedPlaceRow';

const PAGE_READERS_BY_FILTER = {
  unconfirmed: getUnconfirmedPlacePage,
  unpublished: (firebaseClient, cursor) =>
    getPlacePageByStatus(firebaseClient, 'unpublished', { cursor }),
  rejected: (firebaseClient, cursor) =>
    getPlacePageByStatus(firebaseClient, 'rejected', { cursor }),
};

export default function PlacesTab() {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const [filter, setFilter] = useState('unconfirmed');

  return (
    <>
      <SearchInput
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('moderation.places.search')}
        style={styles.search}
      />
      {queryText.trim() ? (
        <SearchResults queryText={queryText} />
      ) : (
        <>
          <ChipRow role="radiogroup">
            {Object.keys(PAGE_READERS_BY_FILTER).map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`moderation.places.filters.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
          <FilteredPlaces key={filter} filter={filter} />
        </>
      )}
    </>
  );
}

function SearchResults({ queryText }) {
  const { t } = useTranslation();
  const searchQuery = useModeratedPlaceSearch(queryText);
  return (
    <QueryList
      query={searchQuery}
      emptyState={
        <EmptyState
          icon="search"
          title={t('moderation.places.noMatch')}
          message={t('moderation.places.noMatchMessage')}
        />
      }
      renderItem={({ item: place }) => (
        <Card>
          <ModeratedPlaceRow place={place}>
            <PlaceStatusTag status={place.status ?? 'published'} />
          </ModeratedPlaceRow>
        </Card>
      )}
    />
  );
}

function FilteredPlaces({ filter }) {
  const { t } = useTranslation();
  const placesQuery = useModerationList(filter, PAGE_READERS_BY_FILTER[filter]);
  return (
    <QueryList
      query={placesQuery}
      emptyState={
        <EmptyState
          icon="map-outline"
          title={t('moderation.places.empty')}
          message={t('moderation.places.emptyMessage')}
        />
      }
      renderItem={({ item: place }) => (
        <Card>
          <ModeratedPlaceRow place={place}>
            {place.status === 'published' ? (
              <LastConfirmedTag place={place} />
            ) : (
              <PlaceStatusTag status={place.status} />
            )}
          </ModeratedPlaceRow>
        </Card>
      )}
    />
  );
}

function LastConfirmedTag({ place: { visitSummary, unconfirmedSince } }) {
  const { t } = useTranslation();
  const date = formatDate(unconfirmedSince);
  return visitSummary.lastConfirmedAt ? (
    <Tag tone="neutral" label={t('visits.lastConfirmed', { date })} />
  ) : (
    <Tag tone="warning" label={t('moderation.places.neverConfirmed', { date })} />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
