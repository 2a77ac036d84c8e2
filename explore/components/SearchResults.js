import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import QueryList from '../../common/components/QueryList';
import SectionHeader from '../../common/components/SectionHeader';
import TextButton from '../../common/components/TextButton';
import { joinDetails } from '../../common/translations/formatters';
import PlaceRow from '../../places/components/PlaceRow';
import { usePlaceSummariesQuery } from '../../places/hooks/usePlaceIndex';
import { formatTownAndCountry } from '../../places/services/placeFormatters';
import NoPlacesState from './NoPlacesState';

export default function SearchResults({
  places,
  towns,
  userPosition,
  onOpenPlace,
  onOpenTown,
  onClearFilters,
}) {
  const { t } = useTranslation();
  const indexQuery = usePlaceSummariesQuery();

  const header = (
    <>
      {towns.length > 0 && (
        <ListGroup>
          {towns.map((town, index) => (
            <ListRow
              key={index}
              icon="location"
              title={formatTownAndCountry(town)}
              subtitle={joinDetails([
                t('places.count', { count: town.placeCount }),
                t('search.showOnMap'),
              ])}
              onPress={() => onOpenTown(town)}
            />
          ))}
        </ListGroup>
      )}
      {places.length > 0 && <SectionHeader title={t('places.count', { count: places.length })} />}
    </>
  );

  return (
    <QueryList
      query={{ ...indexQuery, data: indexQuery.data && places }}
      errorTitle={t('explore.loadFailed')}
      header={header}
      initialNumToRender={7}
      windowSize={5}
      renderItem={({ item }) => (
        <PlaceRow place={item} userPosition={userPosition} onOpen={onOpenPlace} />
      )}
      emptyState={
        <NoPlacesState message={t('search.noResultsHint')}>
          {onClearFilters && (
            <TextButton
              label={t('search.clearFilters')}
              onPress={onClearFilters}
              style={styles.link}
            />
          )}
        </NoPlacesState>
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: 0 },
});
