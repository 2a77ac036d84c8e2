import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../auth/hooks/useSession';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import EmptyState from '../../common/components/EmptyState';
import ListRow from '../../common/components/ListRow';
import QueryList from '../../common/components/QueryList';
import Screen from '../../common/components/Screen';
import { useDependencies } from '../../common/dependencies';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { formatTimeAgo } from '../../common/translations/formatters';
import PlaceStatusTag from '../../places/components/PlaceStatusTag';
import PlaceReviewRow from '../components/PlaceReviewRow';
import VoteTag from '../components/VoteTag';
import { getOwnVotePage, votingKeys } from '../services/votingService';

export default function OwnVotesScreen() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const userId = useUserId();
  const votesQuery = usePagedQuery({
    queryKey: votingKeys.ownVotes(userId),
    getPage: (cursor) => getOwnVotePage(dependencies, userId, cursor),
  });

  return (
    <Screen title={t('voting.ownVotes')} isScrollable={false}>
      <QueryList
        query={votesQuery}
        header={
          votesQuery.data?.length > 0 && (
            <AppText variant="secondary">{t('voting.changeHint')}</AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('voting.noVotes')}
            message={t('voting.changeHint')}
          />
        }
        renderItem={({ item }) => <OwnVoteCard vote={item} />}
      />
    </Screen>
  );
}

function OwnVoteCard({ vote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const voteTag = <VoteTag decision={vote.decision} />;

  if (!vote.place) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon="eye-off"
          tone="neutral"
          title={t('voting.notInGuide')}
          subtitle={formatTimeAgo(vote.createdAt)}
          accessory={voteTag}
        />
      </Card>
    );
  }
  const isPending = vote.place.status === 'pending';
  return (
    <Card>
      <PlaceReviewRow
        place={vote.place}
        onPress={isPending ? () => navigation.navigate('ChangeVote', { vote }) : undefined}
      >
        {voteTag}
        <PlaceStatusTag status={vote.place.status} />
      </PlaceReviewRow>
    </Card>
  );
}
