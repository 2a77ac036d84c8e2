import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import { spacing } from '../../common/theme/theme';
import { useSuggestedPeople } from '../hooks/usePeople';
import PeopleSkeleton from './PeopleSkeleton';
import PersonRow from './PersonRow';

const SUGGESTION_COUNT = 4;

export default function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: people = [], isPending } = useSuggestedPeople();
  const handleFindPeople = () => navigation.navigate('FindPeople');

  if (isPending) return <PeopleSkeleton rowCount={SUGGESTION_COUNT} />;
  if (people.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="people-outline"
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
        actionLabel={t('people.find')}
        actionIcon="search"
        onAction={handleFindPeople}
      />
    );
  }

  return (
    <View style={styles.suggestions}>
      <AppText color="textSecondary">{t('feed.suggestionsMessage')}</AppText>
      {people.slice(0, SUGGESTION_COUNT).map((user) => (
        <PersonRow key={user.id} user={user} />
      ))}
      <Button
        label={t('feed.findMorePeople')}
        icon="search"
        variant="secondary"
        size="compact"
        onPress={handleFindPeople}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md },
});
