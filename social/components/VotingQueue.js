import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GuidelinesRow from '../../auth/components/GuidelinesRow';
import EmptyState from '../../common/components/EmptyState';
import ListGroup from '../../common/components/ListGroup';
import ListRow from '../../common/components/ListRow';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import Skeleton from '../../common/components/Skeleton';
import SkeletonRows from '../../common/components/SkeletonRows';
import { radii } from '../../common/theme/theme';
import PlaceCover from '../../places/components/PlaceCover';
import { useVotingQueue } from '../hooks/useVotingQueue';
import PlaceReviewCard from './PlaceReviewCard';
import VoteActions from './VoteActions';

export default function VotingQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useVotingQueue();
  const place = queue.query.data;
  const total = queue.hasNextPage ? `${queue.loadedCount}+` : queue.loadedCount;
  const skeleton = (
    <>
      <Skeleton height={240} radius={radii.card} />
      <SkeletonRows rowCount={3} imageSize={44} />
    </>
  );

  // The key gives each place a fresh scroll position, photo pager and reason.
  return (
    <Screen
      key={place?.id}
      title={t('voting.title')}
      headerVariant="close"
      headerRight={place && t('voting.position', { number: queue.placeNumber, total })}
      footer={
        place && <VoteActions place={place} onDone={queue.showNextPlace} onSkip={queue.skipPlace} />
      }
    >
      <QueryContent query={queue.query} skeleton={skeleton} errorTitle={t('voting.loadFailed')}>
        {() => (place ? <PlaceReviewCard place={place} /> : <QueueEnd queue={queue} />)}
      </QueryContent>
      <ListGroup>
        <ListRow
          icon="checkmark-done"
          title={t('voting.ownVotes')}
          onPress={() => navigation.navigate('OwnVotes')}
        />
        <GuidelinesRow />
      </ListGroup>
      {queue.nextPlace && (
        <PlaceCover place={queue.nextPlace} isFullSize style={styles.preloadedCover} />
      )}
    </Screen>
  );
}

function QueueEnd({ queue: { skippedCount, restartQueue } }) {
  const { t } = useTranslation();
  const hasSkipped = skippedCount > 0;
  return (
    <EmptyState
      icon="checkmark-done"
      title={t('voting.caughtUp')}
      message={
        hasSkipped ? t('voting.skipped', { count: skippedCount }) : t('voting.caughtUpMessage')
      }
      actionLabel={hasSkipped ? t('voting.reviewSkipped') : t('voting.checkAgain')}
      actionIcon="refresh"
      onAction={restartQueue}
    />
  );
}

const styles = StyleSheet.create({
  preloadedCover: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
