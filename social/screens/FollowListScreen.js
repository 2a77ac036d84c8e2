import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import GuestCard from '../../auth/components/GuestCard';
import { useUserId } from '../../auth/hooks/useSession';
import EmptyState from '../../common/components/EmptyState';
import Screen from '../../common/components/Screen';
import PeopleList from '../components/PeopleList';
import { useFollowList } from '../hooks/usePeople';

export default function FollowListScreen({ route }) {
  const { t } = useTranslation();
  const { userId, kind } = route.params;
  const isGuest = useUserId() === null;

  return (
    <Screen title={t(`followLists.${kind}.title`)} isScrollable={isGuest}>
      {isGuest ? (
        <GuestCard title={t('followLists.guestTitle')} message={t('followLists.guestMessage')} />
      ) : (
        <FollowList userId={userId} kind={kind} />
      )}
    </Screen>
  );
}

function FollowList({ userId, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PeopleList
      query={useFollowList(userId, kind)}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t(`followLists.${kind}.emptyTitle`)}
          message={t(`followLists.${kind}.emptyMessage`)}
          actionLabel={t('people.find')}
          actionIcon="search"
          onAction={() => navigation.push('FindPeople')}
        />
      }
    />
  );
}
