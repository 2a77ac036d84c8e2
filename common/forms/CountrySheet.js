import { COUNTRY_CODES } from '@wendwell/functions/domain/countries';
import { normalizeText } from '@wendwell/functions/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../components/EmptyState';
import ModalSheet from '../components/ModalSheet';
import OptionRow from '../components/OptionRow';
import SearchInput from '../components/SearchInput';
import { spacing } from '../theme/theme';
import { formatCountry } from '../translations/formatters';

function listCountries() {
  return COUNTRY_CODES.map((id) => {
    const name = formatCountry(id);
    return { id, name, searchText: normalizeText(name) };
  }).sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

export default function CountrySheet({ selectedCode, onSelect, onClose }) {
  const { t } = useTranslation();
  const [countries] = useState(listCountries);
  const [queryText, setQueryText] = useState('');
  const searchText = normalizeText(queryText);

  return (
    <ModalSheet title={t('country.choose')} onClose={onClose} isScrollable={false}>
      <SearchInput
        autoFocus
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('country.search')}
        style={styles.search}
      />
      <FlatList
        data={countries.filter((country) => country.searchText.includes(searchText))}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="earth-outline" title={t('country.noMatch')} />}
        renderItem={({ item }) => (
          <OptionRow
            title={item.name}
            isSelected={item.id === selectedCode}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
