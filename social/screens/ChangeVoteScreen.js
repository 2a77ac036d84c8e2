import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import Screen from '../../common/components/Screen';
import { useGoBack } from '../../common/hooks/useGoBack';
import PlaceReviewCard from '../components/PlaceReviewCard';
import VoteActions from '../components/VoteActions';
import VoteTag from '../components/VoteTag';

export default function ChangeVoteScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { place, decision, reason } = route.params.vote;

  return (
    <Screen
      title={t('voting.changeVote')}
      footer={<VoteActions place={place} initialReason={reason ?? ''} onDone={goBack} />}
    >
      <VoteTag decision={decision} />
      {reason && <AppText color="textSecondary">{reason}</AppText>}
      <PlaceReviewCard place={place} />
    </Screen>
  );
}
