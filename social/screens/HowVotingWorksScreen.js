import {
  COMMUNITY_APPROVAL,
  getMissingPlaceCount,
  VOTER_MIN_PLACE_COUNT,
} from '@wendwell/functions/domain/voting';
import { useTranslation } from 'react-i18next';
import GuidelinesRow from '../../auth/components/GuidelinesRow';
import { useOwnProfile } from '../../auth/hooks/useOwnProfile';
import AppText from '../../common/components/AppText';
import ArticleSection from '../../common/components/ArticleSection';
import Button from '../../common/components/Button';
import ListGroup from '../../common/components/ListGroup';
import Screen from '../../common/components/Screen';
import { useOpenAddPlace } from '../../places/hooks/useOpenAddPlace';

const STEPS = [
  { key: 'contribute', icon: 'add-circle' },
  { key: 'vote', icon: 'shield-checkmark' },
  { key: 'signal', icon: 'people' },
  { key: 'decide', icon: 'checkmark-done' },
];

export default function HowVotingWorksScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile } = useOwnProfile();
  const handleAddPlace = useOpenAddPlace();
  const isVoter = getMissingPlaceCount(profile?.publishedPlaceCount ?? 0) === 0;
  const thresholds = {
    placeCount: VOTER_MIN_PLACE_COUNT,
    voteCount: COMMUNITY_APPROVAL.minVoteCount,
    percent: COMMUNITY_APPROVAL.minSignal * 100,
  };
  const footer = isVoter ? (
    <Button label={t('voting.start')} onPress={() => navigation.navigate('VotingQueue')} />
  ) : (
    <Button label={t('voting.addPlace')} icon="add" onPress={handleAddPlace} />
  );

  return (
    <Screen title={t('voting.howItWorks')} footer={footer}>
      <AppText color="textSecondary">{t('voting.intro')}</AppText>
      {STEPS.map(({ key, icon }) => (
        <ArticleSection
          key={key}
          icon={icon}
          title={t(`voting.steps.${key}.title`, thresholds)}
          text={t(`voting.steps.${key}.text`, thresholds)}
        />
      ))}
      <ListGroup>
        <GuidelinesRow />
      </ListGroup>
    </Screen>
  );
}
