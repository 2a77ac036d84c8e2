import { getPeopleSearchKey } from '@wendwell/functions/domain/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import SearchInput from '../../common/components/SearchInput';
import SectionHeader from '../../common/components/SectionHeader';
import { spacing } from '../../common/theme/theme';
import PeopleList from '../components/PeopleList';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useShareInvite } from '../hooks/useInvites';
import { usePeopleSearch, useSuggestedPeople } from '../hooks/usePeople';

const SEARCH_DELAY_MS = 250;

export default function FindPeopleScreen() {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const searchKey = useDebouncedValue(getPeopleSearchKey(queryText), SEARCH_DELAY_MS);
  const searchQuery = usePeopleSearch(searchKey);
  const suggestionsQuery = useSuggestedPeople();
  const { mutate: shareInvite, isPending: isSharing } = useShareInvite();
  const isSearching = searchKey !== '';
  const hasSuggestions = !isSearching && suggestionsQuery.data?.length > 0;

  return (
    <Screen title={t('people.find')} isScrollable={false}>
      <SearchInput
        value={queryText}
        onChangeText={setQueryText}
        placeholder={t('people.searchPlaceholder')}
        style={styles.input}
      />
      <PeopleList
        query={isSearching ? searchQuery : suggestionsQuery}
        header={hasSuggestions && <SectionHeader title={t('people.suggestionsTitle')} />}
        emptyState={
          <EmptyState
            isCompact
            icon="search-outline"
            title={t(isSearching ? 'people.noMatchTitle' : 'people.searchTitle')}
            message={t('people.inviteMessage')}
            actionLabel={t('invites.cardTitle')}
            actionIcon="paper-plane-outline"
            isActionLoading={isSharing}
            onAction={shareInvite}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
