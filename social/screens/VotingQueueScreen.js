import { getMissingPlaceCount, VOTER_MIN_PLACE_COUNT } from '@wendwell/functions/domain/voting';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import EmptyState from '../../common/components/EmptyState';
import QueryContent from '../../common/components/QueryContent';
import Screen from '../../common/components/Screen';
import VotingQueue from '../components/VotingQueue';

export default function VotingQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useOwnProfile();
  const missingCount = getMissingPlaceCount(profileQuery.data?.publishedPlaceCount ?? 0);

  if (missingCount === 0) return <VotingQueue />;
  return (
    <Screen title={t('voting.title')} headerVariant="close">
      <QueryContent query={profileQuery}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t('voting.addMore', { count: missingCount })}
            message={t('voting.steps.contribute.text', { placeCount: VOTER_MIN_PLACE_COUNT })}
            actionLabel={t('voting.addPlace')}
            actionIcon="add"
            onAction={() => navigation.replace('AddPlace')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
