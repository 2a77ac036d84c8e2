import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ListGroup from '../../../common/components/ListGroup';
import ListRow from '../../../common/components/ListRow';
import SearchInput from '../../../common/components/SearchInput';
import { useDependencies } from '../../../common/dependencies';
import { spacing } from '../../../common/theme/theme';
import { usePlaceIndex } from '../../hooks/usePlaceIndex';
import { findLocationBounds, getTownSearch } from '../../services/locationSearch';
import { formatTownAndCountry, getLookupFailureMessage } from '../../services/placeFormatters';

const MAX_SUGGESTION_COUNT = 2;

/** Suggests the guide's towns while the user types, and geocodes any other text. */
export default function LocationSearch({ onFound, style }) {
  const { t } = useTranslation();
  const { geocoder } = useDependencies();
  const summaries = usePlaceIndex((index) => index.summaries);
  const [queryText, setQueryText] = useState('');
  const hasQuery = queryText.trim() !== '';
  const towns = hasQuery ? getTownSearch(summaries)(queryText).slice(0, MAX_SUGGESTION_COUNT) : [];

  function handleFound(bounds) {
    if (!bounds) return;
    Keyboard.dismiss();
    setQueryText('');
    onFound(bounds);
  }

  const lookup = useMutation({
    mutationFn: (text) => findLocationBounds(geocoder, summaries, text),
    onSuccess: handleFound,
  });
  const failureMessage = lookup.variables === queryText && getLookupFailureMessage(lookup);

  return (
    <View style={[styles.container, style]}>
      <SearchInput
        value={queryText}
        onChangeText={setQueryText}
        onSubmitEditing={() => lookup.mutate(queryText)}
        placeholder={t('placeForm.searchLocation')}
      />
      {hasQuery && (
        <ListGroup>
          {towns.map((town, index) => (
            <ListRow
              key={index}
              icon="location"
              title={formatTownAndCountry(town)}
              onPress={() => handleFound(town.bounds)}
            />
          ))}
          {failureMessage ? (
            <ListRow icon="help" tone="warning" title={failureMessage} />
          ) : (
            <ListRow
              icon="search"
              title={t('placeForm.lookUp', { query: queryText })}
              subtitle={lookup.isPending && t('common.loading')}
              onPress={() => lookup.mutate(queryText)}
            />
          )}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
